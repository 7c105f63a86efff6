import glossary from '../../../../content/lessons/glossary.json';
import letters from '../../../../content/lessons/letters.json';
import prompts from '../../../../content/exercises/prompts.json';
import rules from '../../../../content/exercises/rules.json';
import { loadCourse } from '../../../../scripts/content/course';
import { compileExercises } from '../../../../scripts/content/course/exercises';
import { letterLesson, ruleLesson } from '../../../../scripts/content/course/lessons';
import { createLexicon } from '../../../../scripts/content/course/lexicon';
import { practiceProblems } from '../../../../scripts/content/course/practice';
import { syllabusProblems } from '../../../../scripts/content/course/syllabus';
import { loadContent } from '../../../../scripts/content/load';
import { formInGap, withoutJoins } from '../../../../src/arabic/joining';

const { topics, lessons, exercises, confusedSounds } = loadContent([]);
const context = { lexicon: createLexicon(topics, glossary), rules, prompts, confusedSounds: [['س', 'ص']] };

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
    loadCourse(topics, confusedSounds, problems);
    expect(problems).toEqual([]);
  });

  test('is the same whatever the order of the topics and their items', () => {
    const reversed = topics.map((topic) => ({ ...topic, items: [...topic.items].reverse() })).reverse();
    expect(loadCourse(reversed, confusedSounds, [])).toEqual({ lessons, exercises });
  });

  test.each([
    ['spelling-punctuation-question', 0, 'أَيْنَ الْكُرَةُ', '؟'],
    ['gender-build', 2, 'وَلَدٌ ', 'صَغِيرٌ'],
  ])('%s puts the answer to question %i in its gap, then says the whole', (exerciseId, index, before, label) => {
    const question = exercises.find(({ id }) => id === exerciseId)!.questions[index];
    expect(question).toMatchObject({ type: 'missing-letter', before, after: '', solvedAr: before + label });
    expect(question.options.find(({ id }) => id === question.answer)?.label).toBe(label);
  });

  test('offers every choice for a gap in the form that it would take there', () => {
    const gaps = exercises.flatMap(({ questions }) => questions).filter((one) => one.type === 'missing-letter');
    expect(gaps[0].options.map(({ label }) => label)).toEqual(['بَـ', 'نَـ', 'سَـ']);
    for (const { before, after, options } of gaps) {
      for (const { label = '' } of options) expect(label).toBe(formInGap(before, label, after));
    }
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
        sayAr: before + withoutJoins(options.find(({ id }) => id === answer)!.label!) + after,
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
    const { questions } = compile({ drill: 'build', words: ['أَسَد', 'أَسَدًا', 'لِلْأَسَدِ', 'بِالْأَسَد'] });
    expect(questions.map(({ subject }) => subject?.image)).toEqual(Array(4).fill('noto/lion'));
  });

  test('gives its choices the marks of the letter that they replace', () => {
    const [question] = compile({ drill: 'gap', choices: ['ة', 'ت'], hear: 'twice', words: ['بَيْ[تٌ]'] }).questions;
    expect(question.options.map(({ label }) => label)).toEqual(['ـتٌ', 'ـةٌ']);
    expect(question.subject?.sayAr).toBe('بَيْتٌ، بَيْتٌ');
  });

  test.each([
    [{ drill: 'match', rows: [['سَ', 'صَ', 'صِ']] }, ['سَ', 'صِ']],
    [{ drill: 'match', rows: [['س', 'ص']] }, ['س', 'ص']],
    [{ drill: 'initial', rows: [['سَمَكَة', 'ص', 'م']] }, ['س', 'م']],
    [{ drill: 'gap', words: ['أَ[سَ|صَ|فَ]د'] }, ['سَـ', 'فَـ']],
    [{ drill: 'build', words: ['أَسَد[|صَ]'] }, ['أَ', 'سَ', 'د']],
    [{ drill: 'twin', rows: [['سـ', 'صـ']] }, ['سـ', 'صـ']],
  ])('%j offers only what the ear or the eye can tell apart', (drill, labels) => {
    expect(compile(drill).questions[0].options.map(({ label }) => label)).toEqual(labels);
  });

  test.each([
    [{ drill: 'spell', words: ['[هَٰ|هَا]ذَا'] }, true, undefined],
    [{ drill: 'gap', choices: ['ة', 'ت'], words: ['حُو[ت]'] }, true, undefined],
    [{ drill: 'gap', words: ['جَمَ[لٌ|لٍ]'] }, undefined, undefined],
    [{ drill: 'blank', words: ['[هِيَ|هُوَ] بِنْتٌ'] }, true, 'هُوَ'],
    [{ drill: 'match', rows: [['أَسَدٌ', 'أَسَدٍ']] }, undefined, 'أَسَدٍ'],
    [{ drill: 'twin', rows: [['ـتـ', 'ـنـ']] }, undefined, 'نُون'],
  ])('%j says whether sight is enough, and names a wrong choice unless it is misspelt', (drill, bySight, name) => {
    const [question] = compile(drill).questions;
    expect([question.bySight, question.options[1].sayAr]).toEqual([bySight, name]);
  });

  test.each([
    [['أَسَدٌ', 'أَسَدٍ'], prompts.matchAr],
    [['أَسَد', 'فِيل'], prompts.captionAr],
  ])('%j speaks of the picture only if it decides', (row, promptAr) => {
    expect(compile({ drill: 'match', rows: [row] }).questions[0].promptAr).toBe(promptAr);
  });

  test.each([
    [{ drill: 'picture', rows: [['أَسَد', 'فِيل']] }, 'hear', ['lion', 'elephant']],
    [{ drill: 'match', rows: [['أَسَد', 'فِيل']] }, 'read', ['lion', 'elephant']],
    [{ drill: 'match', rows: [['ب', 'ت']] }, 'name', ['baa', 'taa']],
    [{ drill: 'match', rows: [['بُو', 'بُ']] }, 'sounds', ['baa', undefined]],
    [{ drill: 'initial', rows: [['أَسَد', 'م']] }, 'sounds', ['alif', 'meem']],
    [{ drill: 'gap', words: ['[قِ|قَ]رْد'] }, 'sounds', ['qaaf', undefined]],
    [{ drill: 'gap', words: ['[بَ|نَ]قَرَة'] }, 'shapes', ['baa', 'noon']],
    [{ drill: 'twin', rows: [['ـتـ', 'ـنـ']] }, 'shapes', ['taa', 'noon']],
  ])('%j tests the skill "%s"', (drill, skill, itemIds) => {
    const [{ tests, options }] = compile(drill).questions;
    expect(tests).toEqual({ itemId: itemIds[0], skill });
    expect(options.map(({ itemId }) => itemId)).toEqual(itemIds);
  });

  test.each([
    { drill: 'picture', promptAr: 'مَنْ يَطِيرُ؟', rows: [['عُصْفُور', 'فِيل']] },
    { drill: 'count', rows: [['ثَلَاثَة @تُفَّاحَة', 'اِثْنَان']] },
    { drill: 'match', rows: [['أَسَدٌ', 'أَسَدٍ']] },
    { drill: 'gap', words: ['جَمَ[لٌ|لٍ]'] },
    { drill: 'gap', choices: ['ة', 'ت'], words: ['حُو[ت]'] },
  ])('%j tests no word or letter', (drill) => {
    expect(compile(drill).questions[0]).not.toHaveProperty('tests');
  });

  test.each([
    [{ drill: 'order', by: 'syllable', words: ['زُبْدَة'] }, 'rude'],
    [{ drill: 'order', words: ['سَمَكَة'] }, 'rude'],
    [{ drill: 'gap', words: ['[دُ|زُ]بّ'] }, 'rude'],
    [{ drill: 'match', rows: [['مَكْ', 'كُسْ']] }, 'rude'],
    [{ drill: 'match', rows: [['سَ', 'صَ']] }, 'keeps apart'],
    [{ drill: 'gap', words: ['أ [ب|م] ت'] }, 'not the text that is said'],
    [{ drill: 'sort', rule: 'taa', words: ['وَرْدَة'] }, 'shows the letter'],
    [{ drill: 'odd', rule: 'first-hamza', rows: [['اِسْم', 'أَسَد', 'أَنْف', 'إِبْرَة']] }, 'fairly odd'],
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

test.each([
  ['tanween-words-recognise', []],
  ['short-vowels', ['trial > practice: no question of "short-vowels" holds تَنْوِين']],
  ['nothing', ['trial > practice: there is no exercise "nothing"']],
])('a lesson on tanween that links to %s', (exerciseId, problems) => {
  const practice = { exerciseIds: [exerciseId], asks: ['تَنْوِين'] };
  expect(practiceProblems({ id: 'trial', titleAr: '', cover: '', slides: [], practice }, exercises)).toEqual(problems);
});

test('a slide may not light a rude piece, nor show a long vowel for the sound of its letter', () => {
  const slides = [{ textAr: '', examples: ['[زُبْ]دَة'] }];
  expect(() => ruleLesson(context.lexicon, { id: 'trial', titleAr: '', cover: 'ز', slides })).toThrow('rude');
  const card = topics.flatMap(({ items }) => items).find(({ id }) => id === 'waaw');
  const source = { id: 'waaw', titleAr: '', middle: 'حُ[و]ت', end: 'دَلْ[و]' };
  expect(() => letterLesson(context.lexicon, letters.template, source, card)).toThrow('long vowel');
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
