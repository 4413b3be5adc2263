import { useEffect } from 'react';

import { useProfile } from '@/features/profile';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/services';

import { useCeuSettings } from '../hooks/useCeuInputs';
import { buildRenewalReminders } from '../rules/renewalReminders';

/** Keeps the scheduled reminders in step with the expiry date. */
export function RenewalReminders(): null {
  const { crashReporter, reminders } = useServices();
  const { path, licenseExpiry } = useProfile();
  const { hasRenewalReminders } = useCeuSettings();
  const { isGranted } = useReminderPermission();
  const isEnabled = path === 'professional' && hasRenewalReminders;

  useEffect(() => {
    if (isGranted === undefined) return;
    const renewalReminders =
      isGranted && isEnabled && licenseExpiry
        ? buildRenewalReminders(licenseExpiry, new Date())
        : [];
    reminders.replaceReminders('renewal', renewalReminders).catch(crashReporter.recordError);
  }, [crashReporter, isEnabled, isGranted, licenseExpiry, reminders]);

  return null;
}
