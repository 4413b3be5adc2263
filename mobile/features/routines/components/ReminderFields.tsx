import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  IconButton,
  ListGroup,
  Notice,
  SwitchRow,
  Text,
  TimeField,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReminderPermission } from '@/hooks/useReminderPermission';

import { timeOptions } from '../rules/steps';
import type { Routine, TimeOfDay } from '../schema';

type ReminderTimes = Routine['reminderTimes'];

const defaultTimes = { am: '07:30', pm: '21:00' };

function hasReminder({ am, pm }: ReminderTimes): boolean {
  return am !== null || pm !== null;
}

interface ReminderFieldsProps {
  value: ReminderTimes;
  onChange: (value: ReminderTimes) => void;
}

export function ReminderFields({ value, onChange }: ReminderFieldsProps): ReactElement {
  const { isGranted, requestPermission, requestOrOpenSettings } = useReminderPermission();
  const permissionRequest = useAsyncAction(requestPermission);

  function setEnabled(time: TimeOfDay, isEnabled: boolean): void {
    onChange({ ...value, [time]: isEnabled ? defaultTimes[time] : null });
    if (isEnabled && !isGranted) void permissionRequest.run();
  }

  return (
    <>
      <ListGroup>
        {timeOptions.map(({ value: time, label, icon }) => (
          <View key={time}>
            <SwitchRow
              title={`${label} reminder`}
              icon={icon}
              tone={time === 'am' ? 'warning' : 'info'}
              isChecked={value[time] !== null}
              onChange={(isEnabled) => setEnabled(time, isEnabled)}
            />
            {value[time] !== null && (
              <View className="pb-4">
                <TimeField
                  label={`${label} time`}
                  value={value[time]}
                  onChange={(reminderTime) => onChange({ ...value, [time]: reminderTime })}
                />
              </View>
            )}
          </View>
        ))}
      </ListGroup>
      {hasReminder(value) && isGranted === false && !permissionRequest.isPending ? (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="Your times are kept, and reminders start once you allow notifications."
          action={{ label: 'Allow notifications', onPress: requestOrOpenSettings }}
        />
      ) : (
        <Text variant="caption">Reminders come only on days with a step due.</Text>
      )}
    </>
  );
}

/** A header button that opens `ReminderFields` in a sheet. */
export function ReminderButton(fieldProps: ReminderFieldsProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <IconButton
        icon={hasReminder(fieldProps.value) ? 'notifications' : 'notifications-outline'}
        label="Reminders"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Reminders"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label="Return to routine" onPress={closeSheet} />}
      >
        <ReminderFields {...fieldProps} />
      </BottomSheet>
    </>
  );
}
