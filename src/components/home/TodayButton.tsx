import { useEffect, useState, type JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { useAutoSay } from '../../hooks/useAutoSay';
import { lessonPercent, lessonState, type LessonState } from '../../rules/today/lesson';
import { useProgress } from '../../state/progress';
import { colours, radii, space } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Chick } from '../today/Chick';
import { Sunburst } from '../today/Sunburst';
import { Touchable } from '../Touchable';
import { useToday } from './useToday';

/** Speech loads the audio, which must not hold up the first screen. */
const ANNOUNCE_AFTER_MS = 800;
const ANNOUNCEMENTS: Record<LessonState, string> = {
  waiting: labels.today.invite,
  begun: labels.today.carryOn,
  done: labels.today.finished,
};

export function TodayButton({ width, height, onPress }: Room & { onPress: () => void }): JSX.Element {
  const today = useToday();
  const state = useProgress((progress) => lessonState(progress.today, today));
  const percent = useProgress((progress) => lessonPercent(progress.today));
  // Once a visit, and not at each return to Home, which would nag.
  const [announcing, setAnnouncing] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAnnouncing(true), ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [today]);
  useAutoSay(announcing ? today : null, [ANNOUNCEMENTS[state]], (clip) => clip === null && setAnnouncing(false));

  const done = state === 'done';
  const chick = Math.min(height * 0.82, width * (done ? 0.42 : 0.48));
  const inOneRow = width > 3 * height;
  const disc = Math.max(48, Math.min(height * (inOneRow ? 0.56 : 0.28), 120));
  return (
    <Banner
      testID="home-today"
      label={done ? labels.today.more : labels.today.title}
      onPress={onPress}
      style={{ width, minHeight: height }}
    >
      <Sunburst size={chick}>
        <Chick pose={done ? 'rest' : 'wave'} size={chick} still={!announcing} />
        {done && <Badge mark="check" size={chick * 0.3} />}
      </Sunburst>
      <Words style={inOneRow && { flexDirection: 'row', gap: space.xl }}>
        <Title>
          <Label size={width < 500 ? 'title' : 'hero'} colour={colours.surface}>
            {done ? labels.today.finished : labels.today.title}
          </Label>
          {state === 'begun' && (
            <ProgressBar label={labels.today.title} value={percent} max={100} colour={colours.star} />
          )}
        </Title>
        {done ? (
          <More>
            <Icon name="plus" size={22} />
            <Label colour={colours.primaryDeep}>{labels.today.more}</Label>
          </More>
        ) : (
          <Disc style={{ width: disc, height: disc }}>
            <Icon name="play" size={disc * 0.56} filled />
          </Disc>
        )}
      </Words>
    </Banner>
  );
}

const Banner = styled(Touchable)`
  flex-direction: row;
  justify-content: space-evenly;
  overflow: hidden;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryDeep};
`;

const Title = styled.View`
  align-items: center;
`;

const Words = styled(Title)`
  flex-shrink: 1;
  gap: ${space.md - space.xs}px;
`;

const Disc = styled(Title)`
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${colours.surface};
`;

const More = styled(Disc)`
  flex-direction: row;
  gap: ${space.xs}px;
  padding: ${space.xs}px ${space.md}px;
`;
