import type { Attributes } from '../attributes';

/** An arm of a `<worker>`. `joints` holds the x and y of the shoulder, the elbow and the hand. */
export function draw({ joints = '', sleeve = '#42a5f5', glove = '#ba8d68' }: Attributes): string {
  const [shoulderX, shoulderY, elbowX = 0, elbowY = 0, handX = 0, handY = 0] = joints.split(' ').map(Number);
  const forearm = Math.hypot(handX - elbowX, handY - elbowY);
  const angle = (Math.atan2(handY - elbowY, handX - elbowX) * 180) / Math.PI;
  const cuff = 1 - 8 / forearm;
  const path = `M${shoulderX} ${shoulderY}L${elbowX} ${elbowY}l${(handX - elbowX) * cuff} ${(handY - elbowY) * cuff}`;
  return `<g fill="none" stroke-width="11" stroke-linecap="round" stroke-linejoin="round">
      <path d="${path}" stroke="${sleeve}"/><path d="${path}" stroke="#000" opacity=".1"/>
    </g>
    <g transform="translate(${handX} ${handY}) rotate(${angle})">
      <rect x="-5.5" y="-4.8" width="11.5" height="9.6" rx="4.5" fill="${glove}"/>
      <path d="M2-1.6h3.5M2 1.6h3.5" stroke="#000" stroke-width=".8" stroke-linecap="round" opacity=".22"/>
    </g>`;
}
