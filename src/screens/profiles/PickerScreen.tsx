import type { JSX } from 'react';
import styled from 'styled-components/native';
import { Centre, GRID_GAP, Grid, Icon, Screen, Tile, cellWidth } from '../../components';
import { ChildTile } from '../../components/profiles/ChildTile';
import { ScreenTitle } from '../../components/ScreenTitle';
import { labels } from '../../content/labels';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_PROFILES } from '../../rules/names';
import { chooseChild, useProfiles } from '../../state/profiles';
import { TOUCH, colours, space } from '../../theme';

const WIDEST_TILE = 300;
/** A tile's name and padding. */
const CAPTION_HEIGHT = 68;

export function PickerScreen({ navigation }: ScreenProps<'Picker'>): JSX.Element {
  const children = useProfiles();
  const page = usePage();
  const tiles = Math.min(children.length + 1, MAX_PROFILES);
  const columns = page.width > page.height ? 3 : tiles > 2 ? 2 : 1;
  const rows = Math.ceil(tiles / columns);
  const width = Math.min(cellWidth(page.width, columns), WIDEST_TILE);
  const portrait = Math.max(TOUCH, Math.min(width * 0.72, page.height / rows - GRID_GAP - CAPTION_HEIGHT - space.sm));

  return (
    <Screen
      header={
        <Centre>
          <ScreenTitle title={labels.home.switchChild} />
        </Centre>
      }
    >
      <Centre>
        <Grid style={{ width: columns * (width + GRID_GAP) - GRID_GAP }}>
          {children.map((child) => (
            <ChildTile
              key={child.id}
              child={child}
              width={width}
              portrait={portrait}
              onPress={() => void chooseChild(child.id)}
            />
          ))}
          {children.length < MAX_PROFILES && (
            <AddTile
              testID="profile-add"
              label={labels.profiles.add}
              width={width}
              ground={colours.ground}
              onPress={() => navigation.navigate('NewProfile')}
            >
              <Icon name="plus" size={TOUCH} />
            </AddTile>
          )}
        </Grid>
      </Centre>
    </Screen>
  );
}

const AddTile = styled(Tile)`
  justify-content: center;
  border: 2px dashed ${colours.primary};
`;
