import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui';

import type { CeuSummary } from '../rules/summary';
import { formatHours } from '../rules/wording';
import { GoalSheet } from './GoalSheet';

function describeRequirement({ requirement, isOwnRequirement }: CeuSummary): string {
  if (!requirement) return 'Enter what your board asks for';
  return isOwnRequirement
    ? `${formatHours(requirement.hoursRequired)}, set by you`
    : 'Adjust for an exception';
}

export function TrackerSettings({ summary }: { summary: CeuSummary }): ReactElement {
  const navigation = useNavigation();
  const [isGoalSheetVisible, setIsGoalSheetVisible] = useState(false);
  const { profile, requirement, goalHours } = summary;

  return (
    <>
      <ListGroup title="Your license">
        <ListRow
          title="License details"
          subtitle={
            profile.name && profile.licenseNumber
              ? `${profile.name} · ${profile.licenseNumber}`
              : 'Add your name and number to the card'
          }
          icon="id-card-outline"
          onPress={() => navigation.navigate('License')}
        />
        <ListRow
          title="Required hours"
          subtitle={describeRequirement(summary)}
          icon="options-outline"
          tone="warning"
          onPress={() => navigation.navigate('CeuRequirement')}
        />
        {!requirement?.hoursRequired && (
          <ListRow
            title="Personal goal"
            subtitle={goalHours === null ? 'Set a target of your own' : formatHours(goalHours)}
            icon="flag-outline"
            tone="tertiary"
            onPress={() => setIsGoalSheetVisible(true)}
          />
        )}
      </ListGroup>
      <GoalSheet isVisible={isGoalSheetVisible} onClose={() => setIsGoalSheetVisible(false)} />
    </>
  );
}
