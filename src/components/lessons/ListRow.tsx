import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Visual } from '../../contracts/visual';
import { usePage } from '../../hooks/usePage';
import { colours, radii, space } from '../../theme';
import { VisualView } from '../VisualView';
import { Label } from '../Label';
import { CARD } from '../layout';
import { SpeakButton } from '../SpeakButton';
import { Touchable } from '../Touchable';
import { ROW_TEXT_SCALE, rowLayout } from './rowLayout';

interface ListRowProps {
  testID: string;
  title: string;
  cover: Visual;
  /** For a list of three rows, which fill the screen. */
  large?: boolean;
  /** Sits on a corner of the cover. */
  mark?: ReactNode;
  onOpen: () => void;
  /** How far the child has come: it sits under the title. */
  children: ReactNode;
}

/** A child who can't read finds a row by its cover, and can hear its title without opening it. */
export function ListRow({ testID, title, cover, large, mark, onOpen, children }: ListRowProps): JSX.Element {
  const page = usePage();
  const row = rowLayout(page);
  const side = large ? Math.min(page.width * 0.25, page.height * 0.22) : row.cover;
  return (
    <Plate style={CARD}>
      <Opener testID={testID} label={title} speaks="press" onPress={onOpen}>
        <Cover testID="cover">
          <VisualView visual={cover} width={side} height={large ? page.height * 0.22 : side} />
          {mark}
        </Cover>
        <Words>
          <Label
            start
            size={large && !page.roomy ? 'body' : row.title}
            numberOfLines={2}
            maxFontSizeMultiplier={ROW_TEXT_SCALE}
          >
            {title}
          </Label>
          {children}
        </Words>
      </Opener>
      <SpeakButton testID={`say-${testID}`} variant="quiet" clips={[title]} />
    </Plate>
  );
}

const Plate = styled.View`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
`;

const Opener = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  gap: ${space.sm}px;
  padding-vertical: ${space.xs}px;
  padding-start: ${space.sm}px;
`;

const Cover = styled.View`
  padding: ${space.xs}px;
  border-radius: ${radii.md}px;
  background-color: ${colours.primaryPale};
`;

const Words = styled.View`
  flex: 1;
  align-items: flex-start;
`;
