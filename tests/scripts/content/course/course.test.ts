import glossary from '../../../../content/lessons/glossary.json';
import prompts from '../../../../content/exercises/prompts.json';
import rules from '../../../../content/exercises/rules.json';
import { loadCourse } from '../../../../scripts/content/course';
import { compileExercises } from '../../../../scripts/content/course/exercises';
import { createLexicon } from '../../../../scripts/content/course/lexicon';
import { writtenSyllables } from '../../../../scripts/content/course/notation';
import { syllabusProblems } from '../../../../scripts/content/course/syllabus';
import { loadContent } from '../../../../scripts/content/load';

const { topics, lessons, exercises } = loadContent([]);
const context = { lexicon: createLexicon(topics, glossary), rules, prompts };

function compile(drill: object) {
  const problems: string[] = [];
  const source = {
    id: 'trial',
    titleAr: 'قَلَم',
    cover: 'ق',
    drills: [JSON.parse(JSON.stringify(drill).normalize('NFC'))],
  };
  const [{ questions }] = compileExercises(context, [source], null, 'trial.json', problems);
  return { questions, problems };
}

describe('the bundled course', () => {
  test('compiles with no problem', () => {
    const problems: string[] = [];
    loadCourse(topics, problems);
    expect(problems).toEqual([]);
  });

  test('gives the six non-joiners their true forms', () => {
    const forms = lessons.flatMap(({ letterId, slides }) =>
      letterId ? slides.flatMap((slide) => slide.letterForms ?? []) : [],
    );
    expect(forms).toHaveLength(28);
    const apart = forms.filter(({ isolated, initial, medial, final }) => initial === isolated && medial === final);
    expect(apart.map(({ isolated }) => isolated).join('')).toBe('ادذرزو');
  });

  test('shows and says the word in each of the ten missing-letter questions', () => {
    const { questions } = exercises.find(({ id }) => id === 'missing-letter')!;
    expect(questions).toHaveLength(10);
    for (const question of questions) {
      if (question.type !== 'missing-letter') throw new Error(question.type);
      const { before, after, options, answer, subject } = question;
      expect(subject).toEqual({
        image: expect.any(String),
        sayAr: before + options.find(({ id }) => id === answer)!.label + after,
      });
    }
  });

  test('offers each exercise of Levels 2 and 3 from exactly one lesson of its level', () => {
    for (const level of [2, 3]) {
      const offered = lessons.filter((lesson) => lesson.level === level).flatMap(({ exerciseIds }) => exerciseIds);
      expect(offered).toEqual(exercises.filter((exercise) => exercise.level === level).map(({ id }) => id));
    }
  });
});

describe('a drill', () => {
  test('finds the picture of a word behind its particle, article and ending', () => {
    const { questions } = compile({ drill: 'build', words: ['أَسَد', 'أَسَدًا', 'لِلْأَسَدِ', 'كَالْأَسَد'] });
    expect(questions.map(({ subject }) => subject?.image)).toEqual(Array(4).fill('noto/lion'));
  });

  test('gives its choices the marks of the letter that they replace', () => {
    const [question] = compile({ drill: 'gap', choices: ['ة', 'ت'], hear: 'twice', words: ['بَيْ[تٌ]'] }).questions;
    expect(question.options.map(({ label }) => label)).toEqual(['تٌ', 'ةٌ']);
    expect(question.subject?.sayAr).toBe('بَيْتٌ، بَيْتٌ');
  });

  test.each([
    [{ drill: 'gap', words: ['نَ[حْ|خْ]لَة'] }, 'spells another word'],
    [{ drill: 'gap', words: ['هِل[َ|ِ]ال'] }, 'parts a mark from its letter'],
    [{ drill: 'gap', words: ['هِ[لَ|مَ]ال'] }, 'lam-alif'],
    [{ drill: 'gap', words: ['أَ[سَ|سَ]د'] }, 'look the same'],
    [{ drill: 'gap', words: ['أَ[س|ف]د'] }, 'no vowel'],
    [{ drill: 'spell', rule: 'hamza-seat', choices: ['أ', 'ؤ'], words: ['سُ[أَ]ال'] }, 'calls for "ؤ"'],
    [{ drill: 'build', words: ['اللَّه'] }, 'sacred'],
    [{ drill: 'match', rows: [['بَيْت', 'الْمَسْجِد']] }, 'sacred'],
    [{ drill: 'find', rule: 'lam', bin: 'sun', rows: [['الشَّمْس', 'اللَّيْل']] }, 'and no other'],
    [{ drill: 'find', rule: 'madd', bin: 'waw', rows: [['مَوْز', 'بَاب']] }, 'and no other'],
    [{ drill: 'sort', rule: 'gender', words: ['جَبَل'] }, 'exactly one bin'],
    [{ drill: 'odd', rule: 'topic', rows: [['قَلَم', 'أَسَد', 'فِيل', 'سَيَّارَة']] }, 'must differ'],
    [{ drill: 'shared', rows: [['قَمَر', 'قَلَم']] }, 'they share 2'],
  ])('%j is refused', (drill, cause) => {
    expect(compile(drill)).toEqual({
      questions: [],
      problems: [expect.stringMatching(new RegExp(`^trial.json: trial > .*${cause}`))],
    });
  });
});

test('a doubled letter closes one syllable and opens the next', () => {
  expect(writtenSyllables('تُفَّاحَة'.normalize('NFC'))).toEqual(['تُفْ', 'فَا', 'حَة']);
});

test.each([
  ['ضَ', 1],
  ['ضِ', 0],
  ['ض', 0],
])('%s before a word that lights ضِ is reported %i times', (sound, count) => {
  const slides = [{ ...lessons[0].slides[0], examples: [{ label: sound }, { label: 'ضِفْدَع', lit: [0, 2] as const }] }];
  const problems = syllabusProblems([{ ...lessons[0], slides }], exercises);
  expect(problems.filter((problem) => problem.includes('lights another'))).toHaveLength(count);
});

test('an exercise copied under a new title, and a lesson that loses its slides, are reported', () => {
  const copy = { ...exercises[0], id: 'copy', titleAr: 'نُسْخَة', questions: [...exercises[0].questions].reverse() };
  const problems = syllabusProblems([{ ...lessons[0], slides: [] }, ...lessons.slice(1)], [...exercises, copy]);
  expect(problems).toEqual(
    expect.arrayContaining([
      'content/exercises: general: there must be 19, and there are 20',
      'content/exercises: copy: half or more of its questions are also in missing-letter',
      'content/lessons: letter-alif: it needs at least 4 slides',
    ]),
  );
});
