import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Option } from '../../contracts/exercise';
import type { OptionLayout } from './optionLayout';
import { TOUCH, space } from '../../theme';
import { SpeakButton } from '../SpeakButton';

interface OptionsProps {
  options: readonly Option[];
  layout: OptionLayout;
  children: (option: Option) => ReactNode;
}

/** Sets the options out, each written one with its own speaker button. */
export function Options({ options, layout: { columns, width, speaker }, children }: OptionsProps): JSX.Element {
  const cell = width + (speaker === 'beside' ? TOUCH : 0);
  return (
    <Tiles style={{ width: columns * (cell + space.sm) - space.sm }}>
      {options.map((option) => (
        <View
          key={option.id}
          style={{ width: cell, alignItems: 'center', flexDirection: speaker === 'beside' ? 'row' : 'column' }}
        >
          {children(option)}
          {speaker !== 'none' && option.sayAr && (
            <SpeakButton testID="option-listen" variant="quiet" clips={[option.sayAr]} />
          )}
        </View>
      ))}
    </Tiles>
  );
}

export const Tiles = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: ${space.sm}px;
`;
