import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Icon, ListGroupItem, ListRow, SegmentedControl, useToast } from '@/components/ui';

import { createStep } from '../rules/createStep';
import {
  filterByTime,
  insertStep,
  MAX_STEPS_PER_TIME,
  moveStep,
  removeStep,
  type StepsUpdate,
  timeOptions,
  upsertStep,
} from '../rules/steps';
import type { Step, TimeOfDay } from '../schema';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

/** A horizontal swipe stays below this offset, so it still reaches the navigator's back gesture. */
const DRAG_ACTIVATION_OFFSET = 6;

interface StepEditorProps {
  steps: Step[];
  onChange: (update: StepsUpdate) => void;
  initialTime?: TimeOfDay;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Scroll with the list, below it. */
  children: ReactNode;
}

/** The scrolling body of a `Screen` with `isScrollable={false}`. */
export function StepEditor({
  steps,
  onChange,
  initialTime = 'am',
  header,
  children,
}: StepEditorProps): ReactElement {
  const showToast = useToast();
  const [time, setTime] = useState(initialTime);
  const [sheet, setSheet] = useState<{ step: Step; isVisible: boolean; openCount: number }>();
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
    [],
  );
  const visibleSteps = filterByTime(steps, time);

  function openSheet(step: Step): void {
    setSheet({ step, isVisible: true, openCount: (sheet?.openCount ?? 0) + 1 });
  }

  function submitStep(step: Step): void {
    onChange((current) => upsertStep(current, step));
    setTime(step.time);
  }

  function deleteStep(step: Step): void {
    const index = steps.findIndex(({ id }) => id === step.id);
    onChange((current) => removeStep(current, step.id));
    showToast({
      message: `Deleted ${step.product}`,
      action: {
        label: 'Undo',
        onPress: () => onChange((current) => insertStep(current, step, index)),
      },
    });
  }

  function reorderSteps(fromIndex: number, toIndex: number): void {
    onChange((current) => moveStep(current, time, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      `Moved to step ${toIndex + 1} of ${visibleSteps.length}`,
    );
  }

  return (
    <>
      <ReorderableList
        data={visibleSteps}
        keyExtractor={(step) => step.id}
        initialNumToRender={MAX_STEPS_PER_TIME}
        keyboardShouldPersistTaps="handled"
        panGesture={panGesture}
        onReorder={({ from, to }) => reorderSteps(from, to)}
        ListHeaderComponent={
          <View className="gap-4 px-gutter pb-4 pt-1">
            {header}
            <SegmentedControl
              label="Time of day"
              options={timeOptions}
              value={time}
              onChange={setTime}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <View className="px-gutter">
            <StepRow
              step={item}
              index={index}
              stepCount={visibleSteps.length}
              onPress={() => openSheet(item)}
              onMove={(toIndex) => reorderSteps(index, toIndex)}
              onDelete={() => deleteStep(item)}
            />
          </View>
        )}
        ListFooterComponent={
          <View className="gap-4 px-gutter pb-6">
            <ListGroupItem index={visibleSteps.length} count={visibleSteps.length + 1}>
              <ListRow
                title="Add a step"
                titleColor="primaryText"
                leading={<Icon name="add-circle-outline" size={34} color="primaryText" />}
                hasChevron={false}
                onPress={() => openSheet(createStep(time))}
              />
            </ListGroupItem>
            {children}
          </View>
        }
      />
      {sheet && (
        <StepSheet
          key={sheet.openCount}
          step={sheet.step}
          routineSteps={steps}
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
          onSubmit={submitStep}
          onDelete={() => deleteStep(sheet.step)}
        />
      )}
    </>
  );
}
