import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { type Person, PersonPicker } from '@/features/people';
import { formatCount } from '@/lib/text';

import { type CheckedEntry, isUnknown } from '../checkEntries';
import { describeLimits } from '../summary';
import { ContraindicationNotices } from './ContraindicationNotices';
import { SensitivitySummary } from './SensitivitySummary';

interface ReportSummaryProps {
  title: string;
  entries: readonly CheckedEntry[];
  person: Person;
  onChangePerson: (personId: string) => void;
}

export function ReportSummary({
  title,
  entries,
  person,
  onChangePerson,
}: ReportSummaryProps): ReactElement {
  const recognizedCount = entries.length - entries.filter(isUnknown).length;
  const limits = describeLimits(entries, person.sensitivities ?? []);

  return (
    <>
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="secondary">
          {formatCount(entries.length, 'ingredient')} · {recognizedCount} recognized
        </Text>
      </View>
      <PersonPicker label="Who is it for?" personId={person.id} onChange={onChangePerson} />
      <SensitivitySummary entries={entries} person={person} />
      <ContraindicationNotices entries={entries} person={person} />
      {limits.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title="Not fully checked"
          message={limits.join('\n')}
        />
      )}
    </>
  );
}
