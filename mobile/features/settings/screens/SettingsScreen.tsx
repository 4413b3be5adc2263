import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Disclaimer, ListGroup, ListRow, Notice, Screen, ScreenHeader } from '@/components/ui';
import { AccountSection } from '@/features/account';
import { SubscriptionSection } from '@/features/premium';
import { useProfile } from '@/features/profile';
import { formatCount } from '@/lib/text';
import { selectQuarantinedCount, useAppSelector } from '@/store';

import { AboutYouSection } from '../components/AboutYouSection';
import { AppearanceSection } from '../components/AppearanceSection';
import { ProfileCard } from '../components/ProfileCard';

/** The Profile tab. */
export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const quarantinedCount = useAppSelector(selectQuarantinedCount);

  return (
    <Screen header={<ScreenHeader variant="tab" title="Profile" />}>
      <ProfileCard profile={profile} />
      {quarantinedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(quarantinedCount, 'saved item')} couldn’t be opened`}
          message="Lamella set the damaged data aside without changing it. Everything else opened as usual."
        />
      )}
      <AboutYouSection profile={profile} />
      <AccountSection />
      <SubscriptionSection />
      <AppearanceSection />
      <ListGroup title="Your data">
        <ListRow
          title="Export data"
          subtitle="Everything in one zip file"
          icon="share-outline"
          onPress={() => navigate('ExportData')}
        />
        <ListRow
          title="Import data"
          subtitle="Restore from an export"
          icon="download-outline"
          tone="info"
          onPress={() => navigate('ImportData')}
        />
        <ListRow
          title="Delete all data"
          titleColor="danger"
          icon="trash-outline"
          tone="danger"
          onPress={() => navigate('DeleteData')}
        />
      </ListGroup>
      <ListGroup title="About Lamella">
        <ListRow title="Terms" onPress={() => navigate('Terms')} />
        <ListRow title="Privacy" onPress={() => navigate('Privacy')} />
        <ListRow title="Version" value={Constants.expoConfig?.version} />
      </ListGroup>
      <Disclaimer variant="nonMedical" />
    </Screen>
  );
}
