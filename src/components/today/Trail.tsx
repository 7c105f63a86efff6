import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { TodayLesson } from '../../contracts/today';
import { lessonPercent } from '../../rules/today/lesson';
import { colours, radii } from '../../theme';
import { Chick, type Pose } from './Chick';

const CHICK = 60;
const TRACK = 14;
const POST = 22;

/** The lesson's one progress bar. The chick walks it, past a post at the end of each part. */
export function Trail({ lesson, pose }: { lesson: TodayLesson; pose: Pose }): JSX.Element {
  const { steps, at } = lesson;
  const percent = lessonPercent(lesson);
  const posts = steps.flatMap(({ part }, index) => (part === steps[index + 1]?.part ? [] : index + 1));
  return (
    <Track
      accessible
      testID="today-progress"
      role="progressbar"
      aria-label={labels.today.title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Walked style={{ width: `${percent}%` }} />
      {posts.map((end) => (
        <Reach key={end} style={{ width: `${(100 * end) / steps.length}%` }}>
          <Post style={{ borderColor: end <= at ? colours.primary : colours.line }} />
        </Reach>
      ))}
      <Reach style={{ width: `${percent}%` }}>
        <Walker>
          <Chick pose={pose} size={CHICK} still={pose === 'walk'} />
        </Walker>
      </Reach>
    </Track>
  );
}

const Walked = styled.View`
  height: ${TRACK}px;
  border-radius: ${radii.round}px;
  background-color: ${colours.primary};
`;

const Track = styled(Walked)`
  flex: 1;
  margin: 0 ${CHICK / 2 - 6}px;
  background-color: ${colours.line};
`;

/** Runs from the track's start, and holds its child at its end. */
const Reach = styled.View`
  position: absolute;
  start: 0;
  height: ${TRACK}px;
  align-items: flex-end;
  justify-content: center;
`;

const Post = styled.View`
  width: ${POST}px;
  height: ${POST}px;
  margin-end: ${-POST / 2}px;
  border-width: 5px;
  border-radius: ${radii.round}px;
  background-color: ${colours.surface};
`;

const Walker = styled.View`
  margin-end: ${-CHICK / 2}px;
`;
