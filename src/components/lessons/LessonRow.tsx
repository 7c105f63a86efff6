import { memo, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Lesson } from '../../contracts/lesson';
import { useProgress } from '../../state/progress';
import { colours, radii } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { ListRow } from './ListRow';
import { Tally } from './Tally';

/** Each state has its own shape, so that it never rests on colour. */
const MARKS = {
  new: { icon: 'play', ink: colours.inkSoft, ground: colours.line },
  started: { icon: 'again', ink: colours.ink, ground: colours.star },
  done: { icon: 'check', ink: colours.surface, ground: colours.right },
} as const;

/** One bar for each exercise, which rises once it has been played. A ring or a dot would read as ٥ or ٠. */
const BARS = {
  played: { width: 10, height: 16, borderRadius: 2, backgroundColor: colours.right },
  unplayed: { width: 10, height: 3, borderRadius: 2, backgroundColor: colours.inkSoft },
};

export const LessonRow = memo(function LessonRow({
  lesson,
  onOpen,
}: {
  lesson: Lesson;
  onOpen: (lessonId: string) => void;
}): JSX.Element {
  const { id, titleAr, cover, exerciseIds } = lesson;
  const state = useProgress(({ lessons }) => lessons[id]?.state ?? 'new');
  const results = useProgress(({ exercises }) => exercises);
  const { icon, ink, ground } = MARKS[state];
  const mark = (
    <Mark testID={`state-${id}`} role="img" aria-label={labels.lessons[state]} style={{ backgroundColor: ground }}>
      <Icon name={icon} colour={ink} size={16} />
    </Mark>
  );
  return (
    <ListRow testID={`lesson-${id}`} title={titleAr} cover={cover} mark={mark} onOpen={() => onOpen(id)}>
      {exerciseIds.length > 0 && (
        <Row style={{ gap: 2 }}>
          <Tally testID="exercise-count" label={labels.home.exercises} count={exerciseIds.length} />
          {exerciseIds.map((exerciseId) => {
            const bar = results[exerciseId] ? 'played' : 'unplayed';
            return (
              <View
                key={exerciseId}
                testID={`${bar}-${exerciseId}`}
                role="img"
                aria-label={labels.lessons[bar]}
                style={BARS[bar]}
              />
            );
          })}
        </Row>
      )}
    </ListRow>
  );
});

const Mark = styled.View`
  position: absolute;
  top: -6px;
  start: -4px;
  padding: 4px;
  border: 2px solid ${colours.surface};
  border-radius: ${radii.round}px;
`;
