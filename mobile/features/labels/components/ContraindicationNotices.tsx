import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { type Contraindication, contraindicationLabels } from '@/constants/skin';
import { formatPossessive, type Person } from '@/features/people';
import { listKeys } from '@/lib/options';
import { isContraindicated, routineRules } from '@/lib/routineRules';
import { formatList } from '@/lib/text';

import type { CheckedEntry } from '../checkEntries';

interface ContraindicationNoticesProps {
  entries: readonly CheckedEntry[];
  person: Person;
}

export function ContraindicationNotices({
  entries,
  person,
}: ContraindicationNoticesProps): ReactNode {
  const navigation = useNavigation();

  function formatAffectedNames(contraindications: Contraindication[]): string {
    const names = entries.map(({ name }) => name);
    return formatList(
      names.filter((name) => contraindications.some((key) => isContraindicated(name, key))),
    );
  }

  if (person.contraindications === null) {
    const names = formatAffectedNames(listKeys(contraindicationLabels));
    if (names === '') return null;
    return (
      <Notice
        tone="warning"
        title="Not for everyone"
        message={`This lists ${names}, and ${formatPossessive(person)} contraindications aren’t answered yet.`}
        action={{
          label: 'Answer them',
          onPress: () => navigation.navigate('SkinProfile', { personId: person.id }),
        }}
      />
    );
  }
  return person.contraindications.map((key) => {
    const names = formatAffectedNames([key]);
    if (names === '') return null;
    const message = `This lists ${names}. ${routineRules.contraindications[key].reason}`;
    return (
      <Notice key={key} tone="warning" title={contraindicationLabels[key]} message={message} />
    );
  });
}
