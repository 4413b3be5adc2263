import type { ReactElement } from 'react';

import { LogoMark } from '@/components/illustrations';
import { Disclaimer, Screen, ScreenHeader } from '@/components/ui';
import { useProfile } from '@/features/profile';
import { useCurrentHour, useToday } from '@/hooks/clock';
import { formatCalendarDate } from '@/lib/dates';

import { PersonalHome } from '../components/PersonalHome';
import { ProfessionalHome } from '../components/ProfessionalHome';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactElement {
  const { path } = useProfile();
  const today = useToday();
  const hour = useCurrentHour();

  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          eyebrow={formatCalendarDate(today, 'EEEE, MMMM d')}
          title={getGreeting(hour)}
          trailing={<LogoMark />}
        />
      }
      footer={<Disclaimer />}
    >
      {path === 'professional' ? <ProfessionalHome /> : <PersonalHome />}
    </Screen>
  );
}
