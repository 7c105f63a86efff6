import type { JSX } from 'react';
import { View } from 'react-native';
import type { PickQuestion } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { isVisible } from '../../rules/questionVisuals';
import { Draggable } from '../Draggable';
import { EmptyPlace } from './EmptyPlace';
import { PlacedTile } from './VisualTile';
import { OptionTile } from './OptionTile';
import { QuestionCard } from './QuestionCard';
import { layOutTarget } from './questionLayout';
import type { RendererProps } from './renderer';
import { Subject, saySubject } from './Subject';
import { Tiles } from './Tiles';

const TARGET = { alignItems: 'center', justifyContent: 'space-evenly' } as const;

/** Drag the right option to the empty place by the subject. */
export function DragToTarget(props: RendererProps<PickQuestion>): JSX.Element {
  const { question, tries, layout, answer } = props;
  const { subject, options } = question;
  const { zone, dropAt } = useDropZones();
  const { isCaption, picture, place } = layOutTarget(question, layout.subject);
  const placed = tries.solved && options.find(({ id }) => id === question.answer);
  return (
    <>
      <QuestionCard {...props}>
        <View
          {...zone('target')}
          testID="drop-target"
          style={[TARGET, layout.subject, { flexDirection: isCaption ? 'column' : 'row' }]}
        >
          {isVisible(subject) && <Subject visual={subject} {...picture} onPress={() => saySubject(props)} />}
          {placed ? <PlacedTile visual={placed} {...place} state="right" /> : <EmptyPlace {...place} />}
        </View>
      </QuestionCard>
      <Tiles options={options} layout={layout.answers.tiles}>
        {(option) => (
          <Draggable
            name={option.id}
            disabled={tries.solved}
            onTap={() => answer(option.id)}
            onDrop={(at) => dropAt(at, () => answer(option.id))}
          >
            {(onPress) => <OptionTile {...props} option={option} onPress={onPress} />}
          </Draggable>
        )}
      </Tiles>
    </>
  );
}
