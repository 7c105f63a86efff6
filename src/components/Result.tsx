import { useEffect, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { labels, pictures } from '../content/labels';
import type { Room } from '../contracts/activity';
import { feedback } from '../hooks/feedback';
import { useAutoSay } from '../hooks/useAutoSay';
import { usePage } from '../hooks/usePage';
import { useTapShield } from '../hooks/useTapShield';
import { TOUCH, colours, radii, space } from '../theme';
import { Button } from './Button';
import { Cheer } from './Cheer';
import { Label } from './Label';
import { Row } from './layout';
import { Picture } from './Picture';
import { Stars } from './Stars';
import { Touchable } from './Touchable';

interface ResultProps {
  stars: number;
  /** False where no stars are saved: they then only choose the praise. */
  earnsStars?: boolean;
  /** Draws what is worth another look, in the room that it is given. */
  review?: (room: Room) => ReactNode;
  onAgain: () => void;
  onBack: () => void;
  /** The score. */
  children?: ReactNode;
}

const BY_STARS = [
  { praise: labels.app.tryAgain, image: pictures.app.encourage },
  { praise: labels.app.good, image: pictures.chick.wave },
  { praise: labels.app.great, image: pictures.chick.cheer },
  { praise: labels.app.excellent, image: pictures.app.trophy },
];
/** The praise, the stars and the score. */
const SUMMARY_HEIGHT = 180;
const SUMMARY_SHARE = 0.44;

/** The end of an exercise or a game. */
export function Result({ stars, earnsStars = true, review, onAgain, onBack, children }: ResultProps): JSX.Element {
  const { praise, image } = BY_STARS[stars];
  useEffect(() => feedback('finish'), []);
  useAutoSay(praise, [praise]);
  useTapShield(null, 'everywhere');

  const page = usePage();
  const sideways = page.width > page.height;
  const { width, height } = { ...page, height: page.height - TOUCH - space.md };
  const summary = {
    width: review && sideways ? width * SUMMARY_SHARE : width,
    height: review && !sideways ? Math.max(SUMMARY_HEIGHT, height * SUMMARY_SHARE) : height,
  };
  const rest = sideways
    ? { width: width - summary.width - space.md, height }
    : { width, height: height - summary.height - space.md };
  const [above, beside] = [summary.height - SUMMARY_HEIGHT, Math.min(summary.height, summary.width - SUMMARY_HEIGHT)];
  const pictureSize = Math.min(320, summary.width * 0.7, Math.max(above, beside) - space.lg);

  return (
    <>
      <View style={{ height, flexDirection: sideways ? 'row' : 'column', gap: space.md }}>
        <Summary style={{ ...summary, flexDirection: beside > above ? 'row' : 'column' }} $golden={stars === 3}>
          <Picture image={image} size={pictureSize} />
          <View style={{ alignItems: 'center' }}>
            <Touchable label={praise} speaks="press">
              <Label size={stars ? 'hero' : 'title'} maxFontSizeMultiplier={1}>
                {praise}
              </Label>
            </Touchable>
            {earnsStars && <Stars testID="result-stars" count={stars} size={56} />}
            {children}
          </View>
          {stars === 3 && <Cheer stars={14} reach={Math.min(summary.width, summary.height) / 2} />}
        </Summary>
        {review?.(rest)}
      </View>
      <Row>
        <Choice testID="result-again" icon="again" label={labels.app.again} onPress={onAgain} />
        <Choice testID="result-back" icon="back" variant="secondary" label={labels.app.back} onPress={onBack} />
      </Row>
    </>
  );
}

const Summary = styled.View<{ $golden: boolean }>`
  align-items: center;
  justify-content: center;
  column-gap: ${space.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $golden }) => ($golden ? colours.starPale : 'transparent')};
`;

const Choice = styled(Button)`
  flex-grow: 1;
  flex-shrink: 1;
  max-width: 320px;
  padding: ${space.xs}px ${space.sm}px;
`;
