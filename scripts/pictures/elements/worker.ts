import type { Attributes } from '../attributes';

const TORSO = 'M-23 124V79q0-16 16-17H7q16 1 16 17v45z';

/** A grown-up from the waist up, centred on `x`, without arms: `<worker-arm>` adds those over the tools. */
export function draw(attributes: Attributes): string {
  const { x = '64', head = 'noto/man-medium-skin-tone', shirt = '#42a5f5', apron, coat, scarf } = attributes;
  const scarfMarkup = `<path d="M-18 52h36q2 8-3 13Q6 74 0 74t-15-9q-5-5-3-13z" fill="${scarf}"/>`;
  const apronMarkup = `<path d="M-13 63h4v15H9V63h4v24q1 8 8 10v27h-42V97q7-2 8-10z" fill="${apron}"/>
    <path d="M-8 98H8v6a8 7 0 0 1-16 0z" opacity=".12"/>`;
  const coatMarkup = `<path d="M-23 124V79q0-16 15-17l8 30 8-30q15 1 15 17v45z" fill="${coat}"/>
    <path d="M-8 62l-7 11 5 2-2 4L0 93l12-14-2-4 5-2-7-11L0 91z" fill="#90a4ae" opacity=".45"/>`;
  return `<g transform="translate(${x} 0)">
    <path d="${TORSO}" fill="${shirt}"/>
    <path d="M-6 52H6v11a6 6 0 0 1-12 0z" fill="#99674f"/>
    ${apron ? apronMarkup : ''}${coat ? coatMarkup : ''}${scarf ? scarfMarkup : ''}
    <path d="M12 63q11 3 11 16v45h-6V80q0-11-5-17z" opacity=".1"/>
    <part src="${head}" x="-24" y="12" size="48"/>
  </g>`;
}
