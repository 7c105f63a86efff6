import type { JSX } from 'react';
import styled from 'styled-components/native';
import { say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { Face } from '../../contracts/face';
import { useDigits } from '../../hooks/useDigits';
import { colours, radii } from '../../theme';
import { Badge } from '../Badge';
import { FaceView } from '../FaceView';
import { Touchable } from '../Touchable';
import type { TileState } from './renderer';

interface FaceTileProps {
  face: Face;
  width: number;
  height: number;
  state?: TileState;
  /** Left out, a tap says the face. */
  onPress?: () => void;
  testID?: string;
}

const BORDER = 3;
const PADDING = 4;
const LOOKS = {
  plain: { borderColor: colours.primaryPale, backgroundColor: colours.primaryPale },
  held: { borderColor: colours.primaryDeep, backgroundColor: colours.surface, borderStyle: 'dashed' },
  right: { borderColor: colours.right, backgroundColor: colours.rightPale },
  wrong: { borderColor: colours.wrong, backgroundColor: colours.wrongPale },
} as const;

/** An option, a tile or a subject. A state shows as a mark as well as a colour. */
export function FaceTile({ face, width, height, state, onPress, testID }: FaceTileProps): JSX.Element {
  const digits = useDigits();
  const speak = (): void => void (face.sayAr && say(face.sayAr));
  const name = face.label ?? face.sayAr ?? (face.number === undefined ? labels.runner.choice : digits(face.number));
  const outcome = state === 'right' || state === 'wrong' ? ` ${labels.runner[state]}` : '';
  const inset = 2 * (BORDER + (face.image ? PADDING : 0));
  return (
    <Plate
      testID={testID}
      label={name + outcome}
      speaks="never"
      onPress={onPress ?? speak}
      onLongPress={face.sayAr ? speak : undefined}
      style={[{ width, height }, LOOKS[state ?? 'plain']]}
    >
      <FaceView face={face} width={width - inset} height={height - inset} />
      {outcome ? <Badge mark={state === 'right' ? 'check' : 'cross'} size={Math.min(36, width * 0.34)} /> : null}
    </Plate>
  );
}

const Plate = styled(Touchable)`
  border-width: ${BORDER}px;
  border-radius: ${radii.md}px;
`;
