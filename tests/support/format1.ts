import fixture from '../fixtures/format1.json';

/** Data as the first release stored it. Never edit the fixture to make a test pass: it is on people's devices. */
export const format1: [key: string, value: string][] = Object.entries(fixture).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);

export const [sami, lina] = fixture.profiles.data;
