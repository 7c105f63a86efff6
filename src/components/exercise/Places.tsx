import { useRef, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Option } from '../../contracts/exercise';
import type { DropZones } from '../../hooks/useDropZones';
import { Touchable } from '../Touchable';
import { EmptyPlace } from './EmptyPlace';
import { PlacedTile, type TileState } from './VisualTile';
import { PLACE_GAP } from './questionLayout';

interface PlacesProps {
  placed: readonly (Option | undefined)[];
  size: Room;
  stateAt: (place: number) => TileState;
  zone: DropZones['zone'];
  onTakeBack: (place: number) => void;
}

/** The row in which a word is built. A tap takes back the tile under the finger, or else the last one. */
export function Places({ placed, size, stateAt, zone, onTakeBack }: PlacesProps): JSX.Element {
  const touched = useRef(-1);
  const takeBack = (): void => {
    onTakeBack(placed[touched.current] ? touched.current : placed.findLastIndex(Boolean));
    touched.current = -1;
  };
  return (
    <Touchable
      testID="places"
      label={labels.runner.takeBack}
      onPress={takeBack}
      style={{ flexDirection: 'row', gap: PLACE_GAP }}
    >
      {placed.map((option, place) => (
        <View key={place} {...zone(String(place))} onTouchStart={() => (touched.current = place)}>
          {option ? <PlacedTile visual={option} {...size} state={stateAt(place)} /> : <EmptyPlace {...size} />}
        </View>
      ))}
    </Touchable>
  );
}
