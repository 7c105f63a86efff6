import type { JSX } from 'react';
import { Button, Hero, List, Screen, cellWidth } from '../../components';
import { albumRows, stickerColumns } from '../../components/album/albumRows';
import { StickerRow } from '../../components/album/StickerRow';
import { labels, pictures } from '../../content/labels';
import { TOPICS } from '../../content/topics';
import { useAutoSay } from '../../hooks/useAutoSay';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { useProgress } from '../../state/progress';

export function AlbumScreen({ navigation }: ScreenProps<'Album'>): JSX.Element {
  const { width } = usePage();
  const memory = useProgress((progress) => progress.memory);
  const rows = albumRows(TOPICS, memory, width);
  const height = cellWidth(width, stickerColumns(width));
  useAutoSay(rows.length ? null : 'empty', [labels.today.emptyAlbum]);
  return (
    <Screen testID="album" title={labels.today.album} body={rows.length ? 'list' : 'scroll'}>
      {rows.length ? (
        <List
          items={rows}
          rowHeight={height}
          renderItem={(row, place) => <StickerRow row={row} place={place} width={width} height={height} />}
        />
      ) : (
        <Hero image={pictures.chick.newWords} title={labels.today.emptyAlbum}>
          <Button
            testID="album-today"
            icon="play"
            label={labels.today.title}
            onPress={() => navigation.replace('Today')}
          />
        </Hero>
      )}
    </Screen>
  );
}
