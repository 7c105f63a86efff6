import type { JSX, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Room } from '../contracts/activity';
import { CARD } from './layout';
import { insideSheet } from './sheetRoom';
import { SCROLLS } from './touch/fingers';

interface SheetProps {
  room: Room;
  /** The least height in which what it holds can be read. In a room too small even for that, it scrolls. */
  needs: number;
  row?: boolean;
  testID?: string;
  children: ReactNode;
}

/** The white ground of a card or a slide. */
export function Sheet({ room, needs, row, testID, children }: SheetProps): JSX.Element {
  const inside = insideSheet(room);
  const content = {
    flexGrow: 1,
    flexDirection: row ? 'row' : 'column',
    alignItems: 'center',
    padding: (room.width - inside.width) / 2,
  } as const;
  return (
    <View testID={testID} style={[CARD, { width: room.width, height: room.height }]}>
      {needs > inside.height ? (
        <ScrollView {...SCROLLS} persistentScrollbar contentContainerStyle={content}>
          {children}
        </ScrollView>
      ) : (
        <View style={content}>{children}</View>
      )}
    </View>
  );
}
