import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, ListGroup, ListRow, Screen, ScreenHeader, Text } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { useCeuInputs } from '../hooks/useCeuInputs';
import { formatPeriod } from '../rules/periods';
import { listEarlierPeriods } from '../rules/summary';

export function CeuPeriodsScreen(): ReactElement {
  const navigation = useNavigation();
  const inputs = useCeuInputs();
  const earlierPeriods = inputs ? listEarlierPeriods(inputs) : [];

  return (
    <Screen header={<ScreenHeader title="Earlier periods" />}>
      {earlierPeriods.length === 0 ? (
        <EmptyState
          illustration="hours"
          title="Nothing earlier yet"
          message="After you renew, your past hours stay here, ready to print for an audit."
          action={{
            label: 'Log an older class',
            icon: 'add',
            onPress: () => navigation.navigate('CeuEntry'),
          }}
        />
      ) : (
        <>
          <ListGroup>
            {earlierPeriods.map(({ periodIndex, period, entryCount, earnedHours }) => (
              <ListRow
                key={periodIndex}
                title={formatPeriod(period)}
                subtitle={`${formatCount(earnedHours, 'CEU hour')} · ${formatCount(entryCount, 'entry', 'entries')}`}
                icon="calendar-outline"
                onPress={() => navigation.navigate('CeuTracker', { periodIndex })}
              />
            ))}
          </ListGroup>
          <Text variant="caption" className="text-center">
            Earlier periods are compared with today’s rule.
          </Text>
        </>
      )}
    </Screen>
  );
}
