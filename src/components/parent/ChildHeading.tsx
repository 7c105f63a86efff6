import type { JSX } from 'react';
import type { ProfileDraft } from '../../contracts/records';
import { Label } from '../Label';
import { Row } from '../layout';
import { Avatar } from '../profiles/Avatar';

export const CHILD_HEADING_HEIGHT = 56;

/** Says whose report, or whose data, this is. */
export function ChildHeading({ child }: { child: ProfileDraft }): JSX.Element {
  return (
    <Row testID="child-heading" style={{ height: CHILD_HEADING_HEIGHT }}>
      <Avatar avatar={child.avatar} size={48} />
      <Label size="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
        {child.name}
      </Label>
    </Row>
  );
}
