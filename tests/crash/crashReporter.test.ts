import fc from 'fast-check';
import type { CrashEntry } from '../../src/contracts/records';
import { createCrashReporter } from '../../src/crash/crashReporter';
import { scrub } from '../../src/crash/scrub';
import { crashReporter } from '../../src/state/crashes';
import { persistence } from '../../src/state/savedData';
import { startWithChild } from '../support/savedData';

function inMemory() {
  const log = { on: false, entries: [] as readonly CrashEntry[] };
  const reporter = createCrashReporter({
    isOn: () => log.on,
    turn: (on) => (log.on = on),
    edit: (change) => (log.entries = change(log.entries)),
    childNames: () => [],
  });
  return { log, reporter };
}

it('records nothing until enabled, keeps the last 20, and forgets them when disabled', () => {
  const { log, reporter } = inMemory();
  reporter.record(new Error('early'));
  expect(log.entries).toEqual([]);
  reporter.enable();
  for (let count = 1; count <= 25; count++) reporter.record(new Error(`number ${count}`));
  expect(log.entries).toHaveLength(20);
  expect(log.entries[0].message).toBe('error: number 6');
  reporter.disable();
  reporter.record(new Error('late'));
  expect(log.entries).toEqual([]);
});

it("stores neither a child's name nor their id", async () => {
  const { store, childId } = await startWithChild('Sami');
  crashReporter.enable();
  crashReporter.record(new Error(`No tile for SAMI under seen:${childId}`));
  await persistence().flush();
  expect(JSON.parse(store.values.get('hurufi:crashes')!).data[0].message).toBe('error: no tile for … under seen: [id]');
});

it.each([
  ['سَامِي', 'no سامي here', 'no … here'],
  ['سامي', `no ${encodeURIComponent('سامي')} here`, 'no here'],
  ['Abu Ali', 'no Abu%20Ali here', 'no … … here'],
  ['Li (2)*', 'no Li (2)* here', 'no … … here'],
  ['Jo"Jo', `no ${JSON.stringify('Jo"Jo')}`, 'no "…\\"…"'],
])('hides %s in "%s"', (name, message, scrubbed) => {
  expect(scrub(message, [name])).toBe(scrubbed);
});

it('hides any name made of letters', () => {
  const name = fc.stringMatching(/^[a-zA-Z\u0621-\u063A]{1,12}$/);
  fc.assert(
    fc.property(fc.array(name, { minLength: 1, maxLength: 6 }), (names) => {
      const scrubbed = scrub(`failed for ${JSON.stringify(names)}`, names);
      return names.every((each) => !scrubbed.includes(each.toLowerCase()));
    }),
    { seed: 1 },
  );
});
