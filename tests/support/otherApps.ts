/** What other apps on a shared origin might store, under names that release 1.0 took for its own. */
export const OTHER_APPS: [key: string, value: string][] = [
  ['settings', '{"theme":"dark"}'],
  ['profiles', '["guest"]'],
  ['games:chess', '{"moves":["e4"]}'],
  ['lessons:9c1d7e52-40ab-4c3f-8d21-6b5a0e9f7c33', '3'],
];
