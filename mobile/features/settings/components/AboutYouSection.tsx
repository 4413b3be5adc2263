import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { skinTypeLabels } from '@/constants/skin';
import { ME_ID, type Profile } from '@/features/profile';
import { formatCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeSkin({ skinType, sensitivities }: Profile): string {
  const facts = [
    skinType && skinTypeLabels[skinType],
    sensitivities?.length && formatCount(sensitivities.length, 'sensitivity', 'sensitivities'),
  ];
  return facts.filter(Boolean).join(' · ') || 'Skin type and sensitivities';
}

export function AboutYouSection({ profile }: { profile: Profile }): ReactElement {
  const { navigate } = useNavigation();
  const { licenseExpiry } = profile;
  const isProfessional = profile.path === 'professional';

  return (
    <ListGroup title="About you">
      <ListRow
        title="Your path"
        subtitle={isProfessional ? 'Career stage and home state' : 'Personal or Professional'}
        icon="compass-outline"
        onPress={() => navigate('Path')}
      />
      <ListRow
        title="My skin"
        subtitle={describeSkin(profile)}
        icon="leaf-outline"
        tone="tertiary"
        onPress={() => navigate('SkinProfile', { personId: ME_ID })}
      />
      {isProfessional && (
        <ListRow
          title="License details"
          subtitle={
            licenseExpiry
              ? `Expires ${formatCalendarDate(licenseExpiry)}`
              : 'Name, number and expiration date'
          }
          icon="id-card-outline"
          tone="info"
          onPress={() => navigate('License')}
        />
      )}
      {isProfessional && (
        <ListRow
          title="CEU Tracker"
          subtitle="Hours and certificates"
          icon="ribbon-outline"
          tone="warning"
          onPress={() => navigate('CeuTracker')}
        />
      )}
    </ListGroup>
  );
}
