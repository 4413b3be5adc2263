import type { ReactElement } from 'react';

import { Card, Text, TextButton } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services';

import type { StateRule } from '../rules/summary';
import { formatHours, formatSource } from '../rules/wording';

export function StateRuleCard({ rule }: { rule: StateRule }): ReactElement {
  const { systemLinks } = useServices();
  const openSource = useAsyncAction(
    () => systemLinks.openUrl(rule.sourceUrl),
    'That page couldn’t be opened.',
  );
  const hours = rule.hoursRequired > 0 ? formatHours(rule.hoursRequired) : 'no required hours';

  return (
    <Card tone="neutral" className="gap-1">
      <Text variant="strong">{rule.board}</Text>
      <Text variant="secondary">
        {[
          `The esthetician license renews every ${rule.periodMonths} months, with ${hours}.`,
          rule.note,
          rule.verificationNote,
          'Confirm with your board.',
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <TextButton
        label={`Source: ${formatSource(rule)}`}
        icon="open-outline"
        className="-mb-2 max-w-full self-start"
        onPress={openSource.run}
      />
    </Card>
  );
}
