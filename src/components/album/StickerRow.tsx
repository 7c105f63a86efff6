import type { JSX } from 'react';
import styled from 'styled-components/native';
import type { Room } from '../../contracts/activity';
import { colours, radii, space, tints } from '../../theme';
import { GRID_GAP, cellWidth } from '../Grid';
import { Label } from '../Label';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import type { AlbumRow } from './albumRows';
import { Sticker } from './Sticker';

export function StickerRow({ row, place, width, height }: Room & { row: AlbumRow; place: number }): JSX.Element {
  const { topic, columns, itemIds } = row;
  const cell = { width: cellWidth(width, columns), height };
  return (
    <Row style={{ justifyContent: 'flex-start', gap: GRID_GAP }}>
      {itemIds.map((itemId, column) =>
        itemId ? (
          <Sticker key={itemId} itemId={itemId} place={place + column} showWord={topic.showWords} {...cell} />
        ) : (
          <Tab
            key="tab"
            label={topic.titleAr}
            speaks="press"
            style={[cell, { backgroundColor: tints[topic.group].deep }]}
          >
            <Label size={cell.width < 100 ? 'caption' : 'body'} colour={colours.surface} maxFontSizeMultiplier={1}>
              {topic.titleAr}
            </Label>
          </Tab>
        ),
      )}
    </Row>
  );
}

const Tab = styled(Touchable)`
  padding: 0 ${space.xs}px;
  border-radius: ${radii.lg}px;
`;
