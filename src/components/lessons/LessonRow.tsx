import { memo, type JSX } from 'react';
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

export const LessonRow = memo(function LessonRow({
  lesson,
  onOpen,
}: {
  lesson: Lesson;
  onOpen: (lessonId: string) => void;
}): JSX.Element {
  const { id, titleAr, cover, exerciseIds } = lesson;
  const state = useProgress(({ lessons }) => lessons[id]?.state ?? 'new');
  const { icon, ink, ground } = MARKS[state];
  return (
    <ListRow testID={`lesson-${id}`} title={titleAr} cover={cover} onOpen={() => onOpen(id)}>
      <Row>
        <Mark testID={`state-${id}`} role="img" aria-label={labels.lessons[state]} style={{ backgroundColor: ground }}>
          <Icon name={icon} colour={ink} size={18} />
        </Mark>
        {exerciseIds.length > 0 && (
          <Tally testID="exercise-count" label={labels.home.exercises} count={exerciseIds.length} />
        )}
      </Row>
    </ListRow>
  );
});

const Mark = styled.View`
  padding: 5px;
  border-radius: ${radii.round}px;
`;
