import fs from 'node:fs';
import { findNodeAtLocation, getNodeValue, parseTree, type Node } from 'jsonc-parser';
import { inProject } from '../paths';

export function lineAt(text: string, offset: number): number {
  return text.slice(0, offset).split(/\r\n?|\n/).length;
}

/** A problem names a part of a file by its field, its id, its place in a list or its own text. */
function isNamed(node: Node, name: string): boolean {
  const siblings = node.parent?.children ?? [];
  const names =
    node.parent?.type === 'property'
      ? [siblings[0].value, node.value]
      : [`#${siblings.indexOf(node) + 1}`, findNodeAtLocation(node, ['id'])?.value, [getNodeValue(node)].flat()];
  return names.some(
    (own) =>
      [own]
        .flat()
        .filter((part) => typeof part === 'string')
        .join(', ')
        .normalize() === name,
  );
}

function partsOf({ type, children = [] }: Node): Node[] {
  return type === 'object' ? children.flatMap((field) => field.children?.[1] ?? []) : children;
}

function nearest(within: Node[], name: string): Node | undefined {
  const parts = within.flatMap(partsOf);
  return parts.find((part) => isNamed(part, name)) ?? (parts.length ? nearest(parts, name) : undefined);
}

/** The line of the last of these names that can be found, each inside the one before. */
function lineOf(file: string, names: string[]): number | undefined {
  const text = new TextDecoder().decode(fs.readFileSync(inProject(file)));
  const root = parseTree(text);
  const first = root && (isNamed(root, names[0]) ? root : nearest([root], names[0]));
  // A plain value, such as the kind of a drill, stands for the entry that holds it.
  const inside = (node: Node, name: string): Node =>
    nearest([node.children ? node : (node.parent?.parent ?? node)], name) ?? node;
  return first && lineAt(text, names.slice(1).reduce(inside, first).offset);
}

function filesAt(place: string): string[] {
  const found = fs.statSync(inProject(place), { throwIfNoEntry: false });
  const inside = (): string[] => fs.readdirSync(inProject(place)).flatMap((name) => filesAt(`${place}/${name}`));
  return found?.isDirectory() ? inside() : found && place.endsWith('.json') ? [place] : [];
}

/** Turns `file: entry > field: cause` into `file:12: entry > field: cause`. A folder gives way to the entry's file. */
export function withLine(problem: string): string {
  const [place, where = ''] = problem.split(': ');
  for (const file of filesAt(place)) {
    const line = lineOf(file, where.split(' > '));
    if (line) return `${file}:${line}${problem.slice(place.length)}`;
  }
  return problem;
}
