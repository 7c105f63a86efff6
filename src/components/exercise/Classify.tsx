import type { JSX } from 'react';
import { View } from 'react-native';
import { say } from '../../audio/narrator';
import type { PickQuestion } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { Draggable } from '../Draggable';
import { FaceTile } from './FaceTile';
import { Options } from './Options';
import { OptionTile } from './OptionTile';
import { isVisible, shareRoom, type RendererProps } from './renderer';

/** Drag the word into its bin, or tap the bin. */
export function Classify({ question, tries, width, height, onAnswer }: RendererProps<PickQuestion>): JSX.Element {
  const { subject, options } = question;
  const { zone, dropAt } = useDropZones();
  const { layout, subjectHeight } = shareRoom(options, width, height, isVisible(subject));
  return (
    <>
      {isVisible(subject) && (
        <Draggable
          name="subject"
          disabled={tries.solved}
          onTap={() => say(subject.sayAr ?? [])}
          onDrop={(at) => dropAt(at, onAnswer)}
        >
          {(onPress) => (
            <FaceTile
              testID="subject"
              face={subject}
              width={width * 0.7}
              height={Math.min(subjectHeight, width * (subject.image ? 0.6 : 0.4))}
              state="held"
              onPress={onPress}
            />
          )}
        </Draggable>
      )}
      <Options options={options} layout={layout}>
        {(bin) => (
          <View {...zone(bin.id)}>
            <OptionTile
              option={bin}
              question={question}
              tries={tries}
              layout={layout}
              onPress={() => onAnswer(bin.id)}
            />
          </View>
        )}
      </Options>
    </>
  );
}
