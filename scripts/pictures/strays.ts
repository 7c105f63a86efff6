import { Resvg, type BBox } from '@resvg/resvg-js';
import { DOMParser, XMLSerializer, type Element } from '@xmldom/xmldom';

function boundsOf(svg: string): BBox | undefined {
  return new Resvg(svg, { font: { loadSystemFonts: false } }).getBBox();
}

/**
 * Drops the layers that lie wholly outside an icon's frame. Some Noto icons, such as the package, keep their
 * artist's drafts far beyond it, and resvg aborts the whole process on a translucent layer that far off its canvas.
 */
export function withoutStrays(svg: string, side: number): string {
  const whole = boundsOf(svg);
  if (!whole || Math.max(whole.width, whole.height) < 2 * side) return svg;

  const serializer = new XMLSerializer();
  const root = new DOMParser().parseFromString(svg, 'image/svg+xml').documentElement as Element;
  for (const layer of [...root.children]) {
    const alone = root.cloneNode(false);
    alone.appendChild(layer.cloneNode(true));
    const box = boundsOf(serializer.serializeToString(alone));
    const isOutside = box && (box.x > side || box.y > side || box.x + box.width < 0 || box.y + box.height < 0);
    if (isOutside) root.removeChild(layer);
  }
  return serializer.serializeToString(root);
}
