import type { JSX } from 'react';
import { View } from 'react-native';
import { Picture } from './Picture';

interface CountersProps {
  image: string;
  count: number;
  width: number;
  height: number;
}

/** Things to count. From ten up they stand in rows of five. */
export function Counters({ image, count, width, height }: CountersProps): JSX.Element {
  const columns = count >= 10 ? 5 : Math.ceil(count / (count > 3 ? 2 : 1));
  const cell = Math.floor(Math.min(width / columns, height / Math.ceil(count / columns)));
  return (
    <View style={{ width: cell * columns, flexDirection: 'row', flexWrap: 'wrap' }}>
      {Array.from({ length: count }, (_, i) => (
        <View key={i} style={{ width: cell, height: cell, alignItems: 'center', justifyContent: 'center' }}>
          <Picture image={image} size={Math.floor(cell * 0.92)} />
        </View>
      ))}
    </View>
  );
}
