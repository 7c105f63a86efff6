import * as v from 'valibot';
import type { LastingProgress, NamelessChild, OpenedBackup } from '../../contracts/backup';
import type { ById } from '../../contracts/records';
import { LASTING_KINDS } from '../../rules/mergeProgress';
import { MAX_PROFILES } from '../../rules/names';
import { formatOf, upgrade } from '../format';
import { emptyProgress } from '../recordKinds';
import { avatar, formatNumber, text } from '../schemas';
import { columnsSchema, fromColumns, toColumns } from './columns';
import { pack, unpack } from './packedText';

/** A child's id becomes part of a key. */
const childSchema = v.object({ id: v.pipe(text, v.regex(/^[a-z0-9-]{1,36}$/), v.notValue('constructor')), avatar });

const backupSchema = v.pipe(
  text,
  v.parseJson(),
  v.object({
    children: v.pipe(v.array(childSchema), v.minLength(1), v.maxLength(MAX_PROFILES)),
    kinds: v.record(text, v.object({ format: formatNumber, data: columnsSchema })),
  }),
  v.check(({ children }) => new Set(children.map(({ id }) => id)).size === children.length),
  v.check(({ children, kinds }) => Object.values(kinds).every(({ data }) => data.children.length === children.length)),
);

/** Nothing reads the time of day. It would fill much of the file, and tell when a child plays. */
function datesOnly(stamps: ById<string>): ById<string> {
  return Object.fromEntries(Object.entries(stamps).map(([id, stamp]) => [id, stamp?.split('T')[0]]));
}

export function writeBackup(children: readonly NamelessChild[]): string {
  const held = children.map(({ progress }) => ({
    ...progress,
    seen: datesOnly(progress.seen),
    celebrated: datesOnly(progress.celebrated),
  }));
  const kinds = Object.fromEntries(
    LASTING_KINDS.map((kind) => [kind, { format: formatOf(kind), data: toColumns(held.map((each) => each[kind])) }]),
  );
  return pack(JSON.stringify({ children: children.map((child) => ({ id: child.id, avatar: child.avatar })), kinds }));
}

/** Every group is checked and migrated as a stored one is. One fault refuses the whole text. */
export function readBackup(backup: string): OpenedBackup {
  const unpacked = unpack(backup);
  if ('problem' in unpacked) return unpacked;
  const { success, output } = v.safeParse(backupSchema, unpacked.json, { abortEarly: true });
  if (!success) return { problem: 'copyForeign' };

  const { today, ...empty } = emptyProgress;
  const held = output.children.map((): LastingProgress => ({ ...empty }));
  for (const [name, { format, data }] of Object.entries(output.kinds)) {
    const kind = LASTING_KINDS.find((known) => known === name);
    if (!kind) return { problem: 'copyNewer' };
    for (const [index, group] of fromColumns(data).entries()) {
      const read = upgrade(kind, format, group);
      if (read.outcome !== 'whole') return { problem: read.outcome === 'newer' ? 'copyNewer' : 'copyCutOff' };
      Object.assign(held[index], { [kind]: read.data });
    }
  }
  return { children: output.children.map((child, index) => ({ ...child, progress: held[index] })) };
}
