import type { JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Lesson } from '../../contracts/lesson';
import { useProgress } from '../../state/progress';
import { colours, radii, space } from '../../theme';
import { VisualView } from '../VisualView';
import { Icon } from '../Icon';
import { CARD, Row } from '../layout';
import { Stars } from '../Stars';
import { Touchable } from '../Touchable';

interface LetterLinksProps extends Room {
  lesson: Lesson;
  next: Lesson;
  onQuiz: () => void;
  onTrace: () => void;
  onNext: () => void;
}

/** Where a letter's summary leads, by picture: to its questions, to tracing it, and to the next lesson. */
export function LetterLinks({ lesson, next, width, height, onQuiz, onTrace, onNext }: LetterLinksProps): JSX.Element {
  const result = useProgress(({ exercises }) => exercises[lesson.id]);
  const cell = { width: Math.floor((width - 2 * space.sm) / 3), height, borderRadius: radii.md, gap: space.xs };
  const sign = Math.round(height * 0.2);
  const side = Math.min(cell.width, height - sign) - space.lg;
  const unplayed = !result && { borderWidth: 2, borderColor: colours.primary };
  return (
    <Row>
      <Touchable
        testID="lesson-quiz"
        label={labels.letters.quiz}
        speaks="press"
        onPress={onQuiz}
        style={[CARD, cell, unplayed]}
      >
        <VisualView visual={{ image: pictures.letters.quiz }} width={side} />
        <Stars testID={`stars-${lesson.id}`} count={result?.bestStars ?? 0} size={sign} />
      </Touchable>
      <Touchable testID="lesson-trace" label={labels.cards.trace} speaks="press" onPress={onTrace} style={[CARD, cell]}>
        <VisualView visual={{ image: pictures.chick.letters }} width={side} />
        <Icon name="pencil" size={sign} />
      </Touchable>
      <Touchable
        testID="lesson-next"
        label={labels.letters.nextLesson}
        speaks="press"
        onPress={onNext}
        style={[CARD, cell]}
      >
        <VisualView visual={next.cover} width={side} />
        <Icon name="next" size={sign} />
      </Touchable>
    </Row>
  );
}
