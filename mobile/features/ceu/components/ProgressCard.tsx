import { Headline } from './Headline';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/ui';

import type { CategoryProgress } from '../rules/progress';
import type { CeuSummary } from '../rules/summary';
import { formatSource, formatSummaryPeriod, getStateName } from '../rules/wording';
import { HoursRing } from './HoursRing';

function CategoryRow({ label, earnedHours, requiredHours }: CategoryProgress): ReactElement {
  const hasMinimum = requiredHours > 0;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="secondary">
          {hasMinimum ? `${earnedHours} of ${requiredHours} h` : `${earnedHours} h`}
        </Text>
      </View>
      {hasMinimum && <ProgressBar label={label} progress={earnedHours / requiredHours} />}
    </View>
  );
}

export function ProgressCard({ summary }: { summary: CeuSummary }): ReactElement {
  const { profile, requirement, categories, goalHours, stateRule, isOwnRequirement } = summary;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <HoursRing summary={summary} size={88} />
        <View className="flex-1">
          <Text variant="overline">
            {getStateName(profile)}
            {requirement && ` · ${requirement.periodMonths} months`}
          </Text>
          <Headline summary={summary} variant="section" />
          <Text variant="secondary">{formatSummaryPeriod(summary)}</Text>
        </View>
      </View>
      {categories.map((category) => (
        <CategoryRow key={category.label} {...category} />
      ))}
      {goalHours !== null && (
        <Text variant="caption">The ring shows your personal goal, study hours included.</Text>
      )}
      {stateRule && (
        <Text variant="caption">
          {isOwnRequirement ? 'Hours set by you' : `From ${formatSource(stateRule)}`}. Confirm with
          your board.
        </Text>
      )}
    </Card>
  );
}
