import { useToday } from '@/hooks/clock';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { formatCalendarDate } from '@/lib/dates';

import { type CeuSummary, getLicenseType } from '../rules/summary';
import { formatCountdown, formatShortfalls } from '../rules/wording';

function RenewalNotice({ summary }: { summary: CeuSummary }): ReactElement {
  const navigation = useNavigation();
  const { profile, daysUntilExpiry, gap, shortfalls } = summary;

  if (profile.careerStage === 'student') {
    return (
      <Notice
        icon="school-outline"
        message="Renewal hours begin once you are licensed. This is what your state will ask of you then."
      />
    );
  }
  if (profile.licenseExpiry === null || daysUntilExpiry === null) {
    return (
      <Notice
        tone="info"
        icon="calendar-outline"
        title="When does your license expire?"
        message="The date sets your renewal period and your reminders."
        action={{ label: 'Add expiration date', onPress: () => navigation.navigate('License') }}
      />
    );
  }
  if (daysUntilExpiry < 0) {
    return (
      <Notice
        tone="warning"
        title="Did you renew?"
        message={`Your expiration date was ${formatCalendarDate(profile.licenseExpiry)}. Enter the new one to start your next period.`}
        action={{
          label: 'Enter new expiration date',
          onPress: () => navigation.navigate('License'),
        }}
      />
    );
  }
  return (
    <Notice
      tone={gap > 0 || shortfalls.length > 0 ? 'warning' : 'primary'}
      icon="time-outline"
      message={`${formatCountdown(daysUntilExpiry)} ${formatShortfalls(summary)}`.trim()}
    />
  );
}

export function TrackerNotices({ summary }: { summary: CeuSummary }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { period } = summary;
  return (
    <>
      {summary.needsConfirmation && summary.stateRule && (
        <Notice
          tone="warning"
          title={`Your ${getLicenseType(summary.profile)} license may need more`}
          message="This rule describes the basic esthetician license. Ask your board what yours needs."
          action={{
            label: 'Confirm my hours',
            onPress: () => navigation.navigate('CeuRequirement'),
          }}
        />
      )}
      {period && period.start > today && (
        <Notice
          tone="info"
          icon="calendar-outline"
          title={`This period starts ${formatCalendarDate(period.start)}`}
          message="Hours you earn before then are listed under Earlier. If you haven’t renewed yet, check your expiration date."
        />
      )}
      <RenewalNotice summary={summary} />
    </>
  );
}
