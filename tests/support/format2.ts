import fixture from '../fixtures/format2.json';

/** The children of format1.json as this release stores them. Sami has a group of every kind. */
export const format2 = new Map(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));
