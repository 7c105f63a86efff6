import type { JSX } from 'react';
import { LESSONS, lessonById } from '../../content/course';
import { guideOf } from '../../content/guides';
import { labels } from '../../content/labels';
import { PATH } from '../../content/letterPath';
import type { Room } from '../../contracts/activity';
import type { LetterForm, Slide } from '../../contracts/lesson';
import type { LetterId } from '../../contracts/letter';
import type { LetterTask } from '../../contracts/letterPath';
import type { Stars } from '../../contracts/records';
import { stretchBlend, wordBlend } from '../../rules/letters/blends';
import { briefSlides, comparisonSlides } from '../../rules/letters/slides';
import { TraceBoard } from '../board/TraceBoard';
import { SlidePlayer } from '../lessons/SlidePlayer';
import { BlendPlayer } from './BlendPlayer';

interface LetterActivityProps extends Room {
  task: LetterTask;
  onTrace: (letterId: LetterId, form: LetterForm, stars: Stars) => void;
  onEnd: () => void;
}

const WITH_ALIF: Partial<Record<LetterId, string>> = { laam: labels.letters.lamAlif, alif: labels.letters.madda };

/** Plays a task of the letter path that is not a question. Give each task its own `key`. */
export function LetterActivity({ task, onTrace, onEnd, ...room }: LetterActivityProps): JSX.Element {
  const show = (slides: readonly Slide[]): JSX.Element => (
    <SlidePlayer {...room} slides={slides} nextTestID="today-next" onEnd={onEnd} />
  );
  switch (task.type) {
    case 'slides': {
      const lesson = lessonById(task.lessonId);
      return show(task.brief ? briefSlides(lesson) : lesson.slides);
    }
    case 'compare': {
      const pair = LESSONS.filter(({ letterId }) => letterId === task.letterId || letterId === task.otherId);
      return show(comparisonSlides(pair, labels.letters.compare, labels.letters.compareWords));
    }
    case 'stretch': {
      const blend = stretchBlend(PATH, task.letterId, task.vowel);
      const noteAr = task.vowel === 'aa' ? WITH_ALIF[task.letterId] : undefined;
      return <BlendPlayer {...room} blend={blend} promptAr={labels.letters.stretch} noteAr={noteAr} onEnd={onEnd} />;
    }
    case 'blend': {
      const blend = wordBlend(PATH.itemOf(task.itemId));
      return <BlendPlayer {...room} blend={blend} promptAr={labels.letters.blend} onEnd={onEnd} />;
    }
    case 'trace': {
      const onScore = (stars: Stars): void => onTrace(task.letterId, task.form, stars);
      return (
        <TraceBoard {...room} inLesson guide={guideOf(task.letterId, task.form)} onScore={onScore} onNext={onEnd} />
      );
    }
    default:
      throw new Error(`A "${task.type}" task is a question`);
  }
}
