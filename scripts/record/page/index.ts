import { colours } from '../../../src/theme';
import type { ListedPrompt } from '../server';
import { openMicrophone } from './microphone';
import type { Microphone } from './microphone';

const GROUP_NAMES: Record<ListedPrompt['group'], string> = {
  letters: 'الحروف',
  syllables: 'الحروف بحركاتها',
  words: 'الكلمات',
  'word-parts': 'مقاطع الكلمات',
  sentences: 'الجمل',
};
const STATUSES = {
  ready: 'اضغط المسافة، ثم اقرأ النص كما ضُبط.',
  opening: 'اسمح للمتصفح باستعمال الميكروفون.',
  recording: 'اقرأ الآن…',
  playing: 'استمع…',
  failed: 'تعذّر ذلك. تحقّق من الميكروفون، ثم اضغط المسافة.',
  finished: 'سُجّلت النصوص كلها. شكرًا لك!',
};
/** Milliseconds of quiet that end a take. A sentence has pauses of its own. */
const PAUSES = { word: 600, sentence: 1200 };

let prompts: ListedPrompt[] = [];
let place = 0;
let lastTaken: number | undefined;
let status: keyof typeof STATUSES = 'ready';
let microphone: Microphone | undefined;
let wantsRetake = false;
const player = new Audio();

function element<Kind extends HTMLElement>(id: string): Kind {
  return document.getElementById(id) as Kind;
}

function show(next: typeof status, detail = ''): void {
  document.body.dataset.status = status = next;
  const { id, text, group, image, isRecorded } = prompts[place];
  const peers = prompts.filter((prompt) => prompt.group === group);
  const done = peers.filter((prompt) => prompt.isRecorded).length;
  Object.assign(element('text'), { textContent: text, className: text.includes(' ') ? 'long' : '' });
  Object.assign(element('progress'), { value: done, max: peers.length });
  Object.assign(element('picture'), { hidden: !image }, image && { src: `/pictures/${id}` });
  element<HTMLSelectElement>('group').value = group;
  element('count').textContent = `${done} من ${peers.length}`;
  element('recorded').hidden = !isRecorded;
  element('status').textContent = STATUSES[status];
  element('detail').textContent = detail;
}

function goTo(index: number): void {
  if (prompts[index]) place = index;
  show(prompts.every(({ isRecorded }) => isRecorded) ? 'finished' : 'ready');
}

function firstUnrecorded(from: number): number {
  const next = prompts.findIndex(({ isRecorded }, index) => index >= from && !isRecorded);
  return next < 0 && from > 0 ? firstUnrecorded(0) : next;
}

function playBack(): Promise<unknown> {
  show('playing');
  return new Promise((resolve, reject) => {
    player.src = `/recordings/${prompts[place].id}/${Date.now()}`;
    player.onpause = resolve;
    player.play().catch((error: Error) => error.name !== 'AbortError' && reject(error));
  });
}

async function take(index: number): Promise<void> {
  [place, lastTaken, wantsRetake] = [index, index, false];
  const prompt = prompts[place];
  show('opening');
  microphone ??= await openMicrophone();
  show('recording');
  const body = await microphone.record(prompt.group === 'sentences' ? PAUSES.sentence : PAUSES.word, (level) => {
    element<HTMLMeterElement>('level').value = Math.sqrt(level);
  });
  if (wantsRetake) return take(index);
  show('playing');
  const response = await fetch(`/recordings/${prompt.id}`, { method: 'PUT', body });
  if (!response.ok) throw new Error(await response.text());
  prompt.isRecorded = true;
  if (!wantsRetake) await playBack();
  return wantsRetake ? take(index) : goTo(firstUnrecorded(place));
}

/** By the key's place on the keyboard, so that an Arabic layout works too. */
const WHEN_IDLE: Record<string, (() => unknown) | undefined> = {
  Space: () => take(place),
  KeyR: () => take(lastTaken ?? place),
  KeyP: () => prompts[place].isRecorded && playBack().then(() => goTo(place)),
  ArrowLeft: () => browse(place + 1),
  ArrowRight: () => browse(place - 1),
};

function browse(index: number): void {
  lastTaken = undefined;
  goTo(index);
}

function isBusy(): boolean {
  return status === 'opening' || status === 'recording' || status === 'playing';
}

async function press(key: string): Promise<void> {
  try {
    if (!isBusy()) await WHEN_IDLE[key]?.();
    else if (key === 'Space') microphone?.stop();
    else if (key === 'KeyR') {
      wantsRetake = true;
      microphone?.stop();
      player.pause();
    }
  } catch (error) {
    show('failed', (error as Error).message);
  }
}

async function start(): Promise<void> {
  for (const [name, colour] of Object.entries(colours)) document.body.style.setProperty(`--${name}`, colour);
  prompts = await (await fetch('/prompts')).json();
  const groups = element<HTMLSelectElement>('group');
  groups.append(...Object.entries(GROUP_NAMES).map(([group, name]) => new Option(name, group)));
  groups.addEventListener('change', () => {
    const [first, due] = [true, false].map((any) =>
      prompts.findIndex(({ group, isRecorded }) => group === groups.value && (any || !isRecorded)),
    );
    if (!isBusy()) browse(Math.max(first, due));
    groups.blur();
  });
  document.addEventListener('keydown', (event) => {
    if (!WHEN_IDLE[event.code] || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    if (!event.repeat) void press(event.code);
  });
  for (const button of document.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      button.blur();
      void press(button.value);
    });
  }
  goTo(firstUnrecorded(0));
}

void start();
