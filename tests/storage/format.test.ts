import * as v from 'valibot';
import type { RecordKind } from '../../src/contracts/records';
import { decode, encode } from '../../src/storage/format';
import { recordKinds } from '../../src/storage/recordKinds';
import { format2 } from '../support/format2';

const decodeAll = () =>
  [...format2].map(([key, stored]) => [key, decode(key.split(':')[1] as RecordKind, stored)] as const);

/** Plays a later release, in which the gate's record has changed. */
const changeGate = (rules) => jest.replaceProperty(recordKinds, 'gate', { ...recordKinds.gate, ...rules });

afterEach(() => jest.restoreAllMocks());

it("fills a new field from the schema's default, with no new format", () => {
  changeGate({ schema: v.object({ wrongInARow: v.number(), locks: v.optional(v.number(), 0) }) });
  expect(decode('gate', format2.get('hurufi:gate')!)).toEqual({ outcome: 'whole', data: { wrongInARow: 1, locks: 0 } });
});

it("raises one kind's format and leaves the others alone", () => {
  const before = new Map(decodeAll());
  const toCount = v.pipe(
    v.object({ wrongInARow: v.number() }),
    v.transform(({ wrongInARow }) => wrongInARow),
  );
  changeGate({ schema: v.number(), migrations: [toCount] });
  expect(new Map(decodeAll())).toEqual(before.set('hurufi:gate', { outcome: 'whole', data: 1 }));
  expect([encode('gate', 2), encode('minutes', 2)]).toEqual(['{"format":2,"data":2}', '{"format":1,"data":2}']);
  expect(decode('gate', '{"format":2,"data":2}')).toEqual({ outcome: 'whole', data: 2 });
  expect(decode('minutes', '{"format":2,"data":2}')).toEqual({ outcome: 'newer' });
});
