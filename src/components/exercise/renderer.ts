import type { Question } from '../../contracts/exercise';
import type { QuestionLayout } from './questionLayout';
import type { QuestionInPlay } from './useQuestion';

/** What the renderer of each question type is given. It draws the question's card, and then its answers. */
export interface RendererProps<Asked extends Question = Question> extends QuestionInPlay<Asked> {
  layout: QuestionLayout;
}
