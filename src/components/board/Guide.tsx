import type { JSX } from 'react';
import { Path } from 'react-native-svg';
import styled from 'styled-components/native';
import type { LetterGuide, Point, Stroke } from '../../contracts/guide';
import { useDigits } from '../../hooks/useDigits';
import { distance, isDot } from '../../rules/tracingGeometry';
import { colours, fonts, radii } from '../../theme';
import { Layer } from './Layer';
import { DOT_WIDTH, PEN, UNITS, pathOf } from './paths';

interface GuideProps {
  guide: LetterGuide;
  size: number;
}

const BEAD_GAP = 0.036;
/** How many of a stroke's points lie between its start and the tip of its arrow. */
const ARROW_AT = 5;
const BARB = 0.024;

function arrowOn(line: Stroke): Stroke {
  const [tail, tip] = [line[ARROW_AT - 1], line[ARROW_AT]];
  const [dx, dy] = [tail.x - tip.x, tail.y - tip.y].map((part) => (part * BARB) / distance(tail, tip));
  return [{ x: tip.x + dx - dy, y: tip.y + dy + dx }, tip, { x: tip.x + dx + dy, y: tip.y + dy - dx }];
}

/** Evenly spread even where the pen goes back over its line, and clear of the arrows. */
function beadsOn(lines: Stroke[]): Stroke[] {
  const arrows = lines.map((line) => line[ARROW_AT - 1]);
  const taken: Point[] = [...arrows];
  for (const point of lines.flat()) {
    if (taken.every((other) => distance(other, point) >= BEAD_GAP)) taken.push(point);
  }
  return taken.slice(arrows.length).map((bead) => [bead]);
}

/** The dotted letter, with a numbered start and an arrow on each stroke. */
export function Guide({ guide: { strokes }, size }: GuideProps): JSX.Element {
  const digits = useDigits();
  const lines = strokes.filter((stroke) => !isDot(stroke));
  const badge = (size * DOT_WIDTH) / UNITS;
  const fontSize = badge * 0.72;
  // The line overhangs its badge, since iOS does not centre text in a line shorter than the font's own.
  const lineHeight = fontSize * fonts.label.lineHeight;
  return (
    <>
      <Layer>
        <Path {...PEN} d={pathOf(lines)} stroke={colours.primaryPale} strokeWidth={DOT_WIDTH} />
        <Path {...PEN} d={pathOf(beadsOn(lines))} stroke={colours.inkSoft} strokeWidth={17} />
        <Path {...PEN} d={pathOf(lines.map(arrowOn))} stroke={colours.right} strokeWidth={12} />
      </Layer>
      {strokes.map(([{ x, y }], index) => (
        <Start
          key={index}
          testID="board-start"
          style={{
            width: badge,
            height: badge,
            transform: [{ translateX: x * size - badge / 2 }, { translateY: y * size - badge / 2 }],
          }}
        >
          <Digit allowFontScaling={false} style={{ fontSize, lineHeight, height: lineHeight }}>
            {digits(index + 1)}
          </Digit>
        </Start>
      ))}
    </>
  );
}

const Start = styled.View`
  position: absolute;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${colours.right};
`;

const Digit = styled.Text`
  font-family: ${fonts.label.family};
  color: ${colours.surface};
  text-align: center;
`;
