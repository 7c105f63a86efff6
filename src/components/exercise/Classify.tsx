import type { JSX } from 'react';
import { View } from 'react-native';
import type { PickQuestion } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { isVisible } from '../../rules/questionVisuals';
import { Draggable } from '../Draggable';
import { VisualTile } from './VisualTile';
import { OptionTile } from './OptionTile';
import { QuestionCard } from './QuestionCard';
import type { RendererProps } from './renderer';
import { saySubject } from './Subject';
import { Tiles } from './Tiles';

/** Drag the word into its bin, or tap the bin. */
export function Classify(props: RendererProps<PickQuestion>): JSX.Element {
  const { question, tries, layout, answer } = props;
  const { subject, options } = question;
  const { zone, dropAt } = useDropZones();
  return (
    <>
      <QuestionCard {...props}>
        {isVisible(subject) && (
          <Draggable
            name="subject"
            disabled={tries.solved}
            onTap={() => saySubject(props)}
            onDrop={(at) => dropAt(at, answer)}
          >
            {(onPress) => (
              <VisualTile testID="subject" visual={subject} {...layout.subject} state="loose" onPress={onPress} />
            )}
          </Draggable>
        )}
      </QuestionCard>
      <Tiles options={options} layout={layout.answers.tiles}>
        {(bin) => (
          <View {...zone(bin.id)}>
            <OptionTile {...props} option={bin} />
          </View>
        )}
      </Tiles>
    </>
  );
}
