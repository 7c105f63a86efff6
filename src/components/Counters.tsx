import type { JSX } from 'react';
import { View } from 'react-native';
import { Picture } from './Picture';

interface CountersProps {
  image: string;
  count: number;
  size: number;
}

/** Things to count, inside a square. From seven up they stand in rows of five. */
export function Counters({ image, count, size }: CountersProps): JSX.Element {
  const columns = count > 6 ? 5 : Math.ceil(Math.sqrt(count));
  const cell = Math.floor(size / columns);
  return (
    <View style={{ width: cell * columns, flexDirection: 'row', flexWrap: 'wrap' }}>
      {Array.from({ length: count }, (_, i) => (
        <View key={i} style={{ padding: cell * 0.04 }}>
          <Picture image={image} size={Math.floor(cell * 0.92)} />
        </View>
      ))}
    </View>
  );
}
