import type { JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import type { LastingProgress } from '../../contracts/backup';
import { useDigits } from '../../hooks/useDigits';
import { starTotal } from '../../rules/stars';
import { colours, space } from '../../theme';
import { Label } from '../Label';
import { Row } from '../layout';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

export function Totals({ progress }: { progress: LastingProgress }): JSX.Element {
  const digits = useDigits();
  const totals = [
    ['stars', labels.app.stars, pictures.cards.star, starTotal(progress)],
    ['minutes', labels.parent.minutes, pictures.parent.minutes, Math.floor(progress.minutes)],
    ['seen', labels.parent.seen, pictures.parent.seen, Object.keys(progress.seen).length],
  ] as const;
  return (
    <Row style={{ alignItems: 'flex-start', paddingTop: space.sm }}>
      {totals.map(([id, label, image, total]) => (
        <Touchable key={id} label={label} aria-label={`${label} ${digits(total)}`} speaks="press" style={{ flex: 1 }}>
          <Picture image={image} size={32} />
          <Label testID={`parent-${id}`} size="title" colour={colours.primaryDeep}>
            {digits(total)}
          </Label>
          <Label size="caption" colour={colours.inkSoft} maxFontSizeMultiplier={1.3}>
            {label}
          </Label>
        </Touchable>
      ))}
    </Row>
  );
}
