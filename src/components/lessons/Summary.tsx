import { useEffect, type JSX } from 'react';
import styled from 'styled-components/native';
import { exerciseById } from '../../content/course';
import { labels } from '../../content/labels';
import type { Lesson } from '../../contracts/lesson';
import type { LetterId } from '../../contracts/letter';
import { feedback } from '../../hooks/feedback';
import { usePage } from '../../hooks/usePage';
import { colours, radii, space } from '../../theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { FaceView } from '../FaceView';
import { Label } from '../Label';
import { Centre, Column } from '../layout';
import { ExerciseRow } from './ExerciseRow';

interface SummaryProps {
  lesson: Lesson;
  onExercise: (exerciseId: string) => void;
  onTrace: (letterId: LetterId) => void;
}

export function Summary({ lesson, onExercise, onTrace }: SummaryProps): JSX.Element {
  const { kind, cover, letterId, exerciseIds } = lesson;
  const { width, height } = usePage();
  useEffect(() => {
    // Worship is not cheered.
    if (kind !== 'islam') feedback('finish');
  }, [kind]);
  return (
    <Whole testID="lesson-summary">
      <Centre>
        <Cover>
          <FaceView face={cover} width={Math.min(width * 0.6, height * (exerciseIds.length ? 0.15 : 0.34))} />
          <Badge mark="check" size={36} />
        </Cover>
        <Label size="title">{labels.lessons.summary}</Label>
      </Centre>
      {letterId && (
        <Button
          testID="lesson-trace"
          icon="pencil"
          label={labels.cards.trace}
          speaks="press"
          onPress={() => onTrace(letterId)}
        />
      )}
      {exerciseIds.map((id) => (
        <ExerciseRow key={id} exercise={exerciseById(id)} onOpen={onExercise} />
      ))}
    </Whole>
  );
}

const Whole = styled(Column)`
  flex-grow: 1;
`;

const Cover = styled.View`
  padding: ${space.md}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryPale};
`;
