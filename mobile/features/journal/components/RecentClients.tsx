import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar, Icon, ListGroup, ListRow, SectionHeader, Text, Touchable } from '@/components/ui';
import { getFirstName, useClients } from '@/features/people';

import { sortByRecentActivity } from '../activity';
import { useActivityIndex } from '../hooks/records';

const MAX_CLIENT_COUNT = 8;

interface ShortcutProps {
  caption: string;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Shortcut({ caption, label, onPress, children }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className="w-[72px] items-center gap-1.5">
      {children}
      <Text variant="secondary" numberOfLines={1} className="max-w-full px-1">
        {caption}
      </Text>
    </Touchable>
  );
}

/** Home's section, with its heading. */
export function RecentClients(): ReactElement {
  const navigation = useNavigation();
  const clients = useClients();
  const activityIndex = useActivityIndex();
  const recentClients = useMemo(
    () => sortByRecentActivity(clients, activityIndex).slice(0, MAX_CLIENT_COUNT),
    [activityIndex, clients],
  );

  const openClientForm = (): void => navigation.navigate('ClientForm');
  const openJournal = (): void => navigation.navigate('Main', { screen: 'Journal' }, { pop: true });

  if (clients.length === 0) {
    return (
      <View className="gap-4">
        <SectionHeader title="Recent clients" />
        <ListGroup>
          <ListRow
            title="Add a client"
            subtitle="Keep their photos, notes and routines together"
            icon="person-add-outline"
            onPress={openClientForm}
          />
        </ListGroup>
      </View>
    );
  }

  return (
    <View className="gap-4">
      <SectionHeader title="Recent clients" action={{ label: 'See all', onPress: openJournal }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="px-3"
      >
        <Shortcut caption="New" label="New client" onPress={openClientForm}>
          <View className="h-14 w-14 items-center justify-center rounded-full bg-surface-elevated">
            <Icon name="add" size={26} color="textMuted" />
          </View>
        </Shortcut>
        {recentClients.map(({ id, displayName }) => (
          <Shortcut
            key={id}
            caption={getFirstName(displayName)}
            label={displayName}
            onPress={() => navigation.navigate('Client', { personId: id })}
          >
            <Avatar name={displayName} size="medium" />
          </Shortcut>
        ))}
      </ScrollView>
    </View>
  );
}
