import type { JSX } from 'react';
import { View } from 'react-native';
import type { PickQuestion } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { TOUCH, space } from '../../theme';
import { Draggable } from '../Draggable';
import { Row } from '../layout';
import { FaceTile } from './FaceTile';
import { Options } from './Options';
import { OptionTile } from './OptionTile';
import { isVisible, shareRoom, type RendererProps } from './renderer';
import { EmptyPlace } from './EmptyPlace';
import { Subject } from './Subject';

/** Drag the right option to the empty place beside the subject. */
export function DragToTarget({ question, tries, width, height, onAnswer }: RendererProps<PickQuestion>): JSX.Element {
  const { subject, options, answer } = question;
  const { zone, dropAt } = useDropZones();
  const { layout, subjectHeight } = shareRoom(options, width, height, true);
  const side = Math.max(TOUCH, Math.min(subjectHeight, width * 0.4));
  const placed = tries.solved ? options.find(({ id }) => id === answer) : undefined;
  return (
    <>
      <View {...zone('target')} testID="drop-target">
        <Row>
          {placed ? (
            <FaceTile face={placed} width={side} height={side} state="right" />
          ) : (
            <EmptyPlace width={side} height={side} />
          )}
          {isVisible(subject) && <Subject face={subject} width={width - side - space.sm} height={subjectHeight} />}
        </Row>
      </View>
      <Options options={options} layout={layout}>
        {(option) => (
          <Draggable
            name={option.id}
            disabled={tries.solved}
            onTap={() => onAnswer(option.id)}
            onDrop={(at) => dropAt(at, () => onAnswer(option.id))}
          >
            {(onPress) => (
              <OptionTile option={option} question={question} tries={tries} layout={layout} onPress={onPress} />
            )}
          </Draggable>
        )}
      </Options>
    </>
  );
}
