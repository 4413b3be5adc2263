import { useEffect } from 'react';

import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/services';

import { useReminderPlan } from '../hooks/useRoutines';

/** Reschedules the reminders whenever a routine, the date or the permission changes. */
export function RoutineReminders(): null {
  const { crashReporter, reminders } = useServices();
  const { isGranted } = useReminderPermission();
  const plan = useReminderPlan();

  useEffect(() => {
    if (isGranted === undefined) return;
    reminders
      .replaceReminders('routine', isGranted ? plan.reminders : [])
      .catch(crashReporter.recordError);
  }, [crashReporter, isGranted, plan, reminders]);

  return null;
}
