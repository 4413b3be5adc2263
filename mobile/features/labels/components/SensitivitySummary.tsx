import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { formatPossessive, type Person } from '@/features/people';
import { formatList } from '@/lib/text';

import { type CheckedEntry, isMatch } from '../checkEntries';
import { describeMatches, describeNoMatch } from '../summary';

interface SensitivitySummaryProps {
  entries: readonly CheckedEntry[];
  person: Person;
}

export function SensitivitySummary({ entries, person }: SensitivitySummaryProps): ReactElement {
  const navigation = useNavigation();
  const { sensitivities } = person;
  const possessive = formatPossessive(person);
  const matchCount = entries.filter(isMatch).length;
  const addAction = {
    label: 'Add sensitivities',
    onPress: () => navigation.navigate('SkinProfile', { personId: person.id }),
  };

  if (sensitivities === null) {
    return (
      <Notice
        tone="warning"
        title="Not checked for sensitivities"
        message={`We don’t know ${possessive} sensitivities yet.`}
        action={addAction}
      />
    );
  }
  if (sensitivities.length === 0) {
    return (
      <Notice
        tone="neutral"
        title="No sensitivities to check"
        message={`None are listed in ${possessive} skin profile.`}
        action={addAction}
      />
    );
  }
  if (matchCount === 0) {
    const quotedNames = sensitivities.map((sensitivity) => `“${sensitivity}”`);
    return (
      <Notice
        tone="neutral"
        title={describeNoMatch(entries)}
        message={`Checked against ${formatList(quotedNames)}.`}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={`${matchCount} ${matchCount === 1 ? 'matches' : 'match'} ${possessive} sensitivities`}
      message={describeMatches(entries, sensitivities).join('\n')}
    />
  );
}
