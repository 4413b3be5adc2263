import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/components/ui';

import { useInsights } from '../hooks';
import { MIN_LOG_COUNT } from '../rules/insightWindow';
import { LogProgress, TOO_FEW_LOGS_MESSAGE } from './LogProgress';
import { PatternRow } from './PatternRow';

export function LatestInsight(): ReactElement {
  const { navigate } = useNavigation();
  const { today, logs, patterns } = useInsights();
  const isTodayLogged = logs.some(({ date }) => date === today);

  return (
    <>
      <SectionHeader
        title="Latest insight"
        action={{
          label: isTodayLogged ? 'Edit today' : 'Log today',
          onPress: () => navigate('LifestyleLog'),
        }}
      />
      <ListGroup>
        {logs.length < MIN_LOG_COUNT ? (
          <ListRow
            title={TOO_FEW_LOGS_MESSAGE}
            icon="stats-chart-outline"
            tone="info"
            onPress={() => navigate('Insights')}
          >
            <LogProgress logCount={logs.length} />
          </ListRow>
        ) : (
          <PatternRow pattern={patterns[0]} onPress={() => navigate('Insights')} />
        )}
      </ListGroup>
    </>
  );
}
