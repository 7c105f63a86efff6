import type { Attributes } from '../attributes';

const HALVES: Record<string, { box: string; opposite: string; turn: number }> = {
  right: { box: 'x="65.5" y="3" width="59.5" height="122"', opposite: 'left', turn: 0 },
  bottom: { box: 'x="3" y="65.5" width="122" height="59.5"', opposite: 'top', turn: 90 },
  left: { box: 'x="3" y="3" width="59.5" height="122"', opposite: 'right', turn: 180 },
  top: { box: 'x="3" y="3" width="122" height="59.5"', opposite: 'bottom', turn: 270 },
};

/**
 * Shows both halves of `src`, with the `lit` one framed and pointed at and the other veiled.
 * A pair that is about lightness itself passes a thin `veil`, so that the veil doesn't change its meaning.
 */
export function draw({ src, lit = '', veil = '.58' }: Attributes): string {
  const half = HALVES[lit];
  if (!half) throw new Error(`lit must be one of ${Object.keys(HALVES).join(', ')}`);
  const other = HALVES[half.opposite];
  return `<rect ${half.box} rx="10" fill="#FFF6CF"/><rect ${other.box} rx="10" fill="#E4E7EC"/>
    <part src="${src}"/>
    <rect ${other.box} rx="10" fill="#E4E7EC" opacity="${veil}"/>
    <rect ${half.box} rx="10" fill="none" stroke="#FF9800" stroke-width="3.5"/>
    <path d="M60 57l9 7-9 7z" transform="rotate(${half.turn} 64 64)" fill="#F4511E" stroke="#F4511E" stroke-width="2" stroke-linejoin="round"/>`;
}
