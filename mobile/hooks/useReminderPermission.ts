import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

interface ReminderPermission {
  /** Undefined until the system has answered. Checked again when the app resumes. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
  /** For an explicit tap: after a denial the system no longer prompts, so this opens Settings. */
  requestOrOpenSettings(): Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const { reminders, systemLinks } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
    gcTime: Infinity,
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminders.requestPermission();
    await refetch();
    return isGranted;
  }

  async function requestOrOpenSettings(): Promise<void> {
    if (!(await requestPermission())) await systemLinks.openSettings();
  }

  return { isGranted: data, requestPermission, requestOrOpenSettings };
}
