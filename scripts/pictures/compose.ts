import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DOMParser, XMLSerializer, onWarningStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { inProject } from '../paths';
import type { Attributes } from './attributes';
import { sourceOf } from './sources';

const ELEMENTS = inProject('scripts/pictures/elements');
const CUSTOM_TAGS = new Set(fs.readdirSync(ELEMENTS).map((file) => path.parse(file).name));
const load = createRequire(ELEMENTS);

export interface Composition {
  svg: string;
  /** The picture itself, and every picture placed in it. */
  uses: Set<string>;
}

function parse(xml: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, 'image/svg+xml');
}

function scopeIds(svg: string, scope: string): string {
  return svg.replace(/(\sid="|url\(#|href="#)/g, `$1${scope}`);
}

function recolour(svg: string, swaps: string): string {
  const pairs = swaps.toLowerCase().match(/\S+/g) ?? [];
  const colours = new Map(pairs.map((pair) => pair.split(':') as [string, string]));
  return svg.replace(/#[0-9a-f]{3,8}\b/gi, (colour) => colours.get(colour.toLowerCase()) ?? colour);
}

function place(
  svg: string,
  { x = '0', y = '0', size = '128', flip, rotate = '0', opacity = '1', crop }: Attributes,
): string {
  const half = Number(size) / 2;
  const [left, top, side] = crop?.trim().split(/\s+/) ?? ['0', '0', '128'];
  const root = parse(svg).documentElement as Element;
  root.setAttribute('width', '128');
  root.setAttribute('height', '128');
  root.setAttribute('overflow', 'visible');
  const transform = `translate(${Number(x) + half} ${Number(y) + half}) rotate(${rotate}) scale(${flip === 'true' ? -1 : 1} 1)`;
  const frame = `x="${-half}" y="${-half}" width="${size}" height="${size}" viewBox="${left} ${top} ${side} ${side}"`;
  const body = new XMLSerializer().serializeToString(root);
  return `<g transform="${transform}" opacity="${opacity}"><svg ${frame}>${body}</svg></g>`;
}

function expand(image: string, uses: Set<string>, parents: string[]): string {
  if (parents.includes(image)) throw new Error(`${image} is placed inside itself`);
  uses.add(image);
  const source = sourceOf(image);
  if (image.startsWith('noto/')) return source;
  const document = parse(source);
  let count = 0;

  const markupOf = (tag: string, attributes: Attributes): string => {
    if (tag !== 'part') return load(path.join(ELEMENTS, tag)).draw(attributes);
    const part = expand(attributes.src ?? '', uses, [...parents, image]);
    return place(scopeIds(recolour(part, attributes.recolour ?? ''), `p${count++}_`), attributes);
  };

  const visit = (element: Element): void => {
    const tag = element.tagName;
    if (tag === 'text') throw new Error(`${image} holds text, which only the app may draw`);
    if (tag !== 'part' && !CUSTOM_TAGS.has(tag)) return [...element.children].forEach(visit);
    const attributes = Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value]));
    const drawn = parse(`<g xmlns="http://www.w3.org/2000/svg">${markupOf(tag, attributes)}</g>`);
    const group = drawn.documentElement as Element;
    element.parentNode?.replaceChild(group, element);
    if (tag !== 'part') visit(group);
  };

  visit(document.documentElement as Element);
  return new XMLSerializer().serializeToString(document);
}

/** Turns a picture's name into plain SVG, placing its parts and drawing its custom elements. */
export function compose(image: string): Composition {
  const uses = new Set<string>();
  return { svg: expand(image, uses, []), uses };
}
