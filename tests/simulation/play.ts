import { letterTaskEffects } from '../../src/content/letterPath';
import { isLetterTask, taskQuestion } from '../../src/content/todayLesson';
import type { Question } from '../../src/contracts/exercise';
import type { Step } from '../../src/contracts/today';
import { byEar, memoryId } from '../../src/rules/memory';
import { getProgress, getToday, markSeen } from '../../src/state/progress';
import { beginLesson, endStep, missStep, recordStepTry } from '../../src/state/today';
import { startWithChild } from '../support/savedData';
import type { Child } from './learners';

/** The item that a child takes for a question's answer, if one is on offer. */
type Confusion = (question: Question) => string | undefined;

/** Fifteen seconds. */
const STEP_DAYS = 15 / 86_400;

/** Day 0 is the child's first. */
export function goToDay(day: number) {
  jest.useFakeTimers({ now: new Date(2027, 0, 10 + day, 16), doNotFake: ['performance'] });
}

export async function newChild() {
  goToDay(0);
  await startWithChild();
}

/** Plays one whole lesson through the app's own actions, and gives the steps that it held. */
export function playLesson(child: Child, random: () => number, confuses?: Confusion): Step[] {
  beginLesson(random);
  for (let at = getProgress().today.at; at < getProgress().today.steps.length; at++) {
    const { task } = getProgress().today.steps[at];
    const time = getToday() + at * STEP_DAYS;
    const question = taskQuestion(task, getProgress(), random);
    if (question?.tests) {
      const choices = question.options.length;
      const mistakenFor = confuses?.(question);
      const right = !mistakenFor && child.answers(memoryId(question.tests), time, choices);
      recordStepTry({ ...question.tests, right, choices, mistakenFor });
      if (!right) missStep();
    }
    if (task.type === 'card') markSeen(task.itemId);
    const met = task.type === 'card' ? [byEar(task.itemId)] : isLetterTask(task) ? letterTaskEffects(task).met : [];
    met.forEach((tested) => child.meet(memoryId(tested), time));
    endStep(at);
  }
  return getProgress().today.steps;
}
