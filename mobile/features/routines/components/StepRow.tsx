import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Badge, Icon, ListGroupItem, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { useServices } from '@/services';

import { describeStart, describeStep } from '../rules/steps';
import type { Step } from '../schema';

interface StepRowProps {
  step: Step;
  index: number;
  stepCount: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
  onDelete: () => void;
}

export function StepRow({
  step,
  index,
  stepCount,
  onPress,
  onMove,
  onDelete,
}: StepRowProps): ReactElement {
  const { haptics } = useServices();
  const drag = useReorderableDrag();
  const startText = describeStart(step, useToday());
  const actions = [
    { name: 'moveUp', label: 'Move up', isAvailable: index > 0, run: () => onMove(index - 1) },
    {
      name: 'moveDown',
      label: 'Move down',
      isAvailable: index < stepCount - 1,
      run: () => onMove(index + 1),
    },
    { name: 'delete', label: 'Delete step', isAvailable: true, run: onDelete },
  ].filter((action) => action.isAvailable);

  function startDrag(): void {
    haptics.signalSelection();
    drag();
  }

  return (
    // The list's footer adds one more row to this card.
    <ListGroupItem index={index} count={stepCount + 1}>
      <View className="flex-row">
        <Touchable
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPress={() => onPress()}
          onLongPress={startDrag}
          className="min-h-14 flex-1 flex-row gap-3 py-3"
        >
          <View className="mt-1 min-h-[34px] min-w-[34px] items-center justify-center self-start rounded-full bg-primary-tint">
            <Text variant="strong" color="primaryText">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-1">
            <View>
              <Text variant="rowTitle">{step.product}</Text>
              <Text variant="secondary">{describeStep(step)}</Text>
            </View>
            {step.reason ? <Text variant="caption">{step.reason}</Text> : null}
            {startText ? <Badge label={startText} tone="info" icon="time-outline" /> : null}
          </View>
        </Touchable>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={startDrag}
          className="-mr-3 w-12 items-center justify-center"
        >
          <Icon name="reorder-three-outline" size={26} color="textMuted" />
        </Pressable>
      </View>
    </ListGroupItem>
  );
}
