import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

interface ReminderPermission {
  /** Undefined until the system has answered. Checked again when the app resumes. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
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

  return { isGranted: data, requestPermission };
}
