import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Icon, Text } from '@/components/ui';
import { concernLabels, contraindicationLabels, skinTypeLabels } from '@/constants/skin';
import { clientCollection, type Person } from '@/features/people';
import { formatTimestamp } from '@/lib/dates';
import { useRecord } from '@/store';

export function PersonSummary({ person }: { person: Person }): ReactElement {
  const { name, skinType, concerns, sensitivities, contraindications } = person;
  const client = useRecord(clientCollection, person.id);
  const skinTypeText = skinType ? skinTypeLabels[skinType] : 'Skin type not set';
  const subtitle = client
    ? `${skinTypeText} · client since ${formatTimestamp(client.createdAt, 'MMM yyyy')}`
    : `${skinTypeText}${skinType ? ' skin' : ''}`;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {person.isMe ? (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-primary-tint">
            <Icon name="person-outline" size={26} color="primaryText" />
          </View>
        ) : (
          <Avatar name={name} size="large" />
        )}
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {concerns.map((concern) => (
          <Badge key={concern} label={concernLabels[concern]} />
        ))}
        {sensitivities?.map((sensitivity) => (
          <Badge key={sensitivity} label={`Avoids ${sensitivity}`} tone="danger" />
        ))}
        {contraindications?.map((contraindication) => (
          <Badge
            key={contraindication}
            label={contraindicationLabels[contraindication]}
            tone="warning"
          />
        ))}
        {sensitivities?.length === 0 && <Badge label="No known sensitivities" tone="neutral" />}
        {sensitivities === null && (
          <Badge label="Sensitivities not answered" icon="help-circle-outline" tone="neutral" />
        )}
        {contraindications === null && (
          <Badge label="Contraindications not answered" icon="help-circle-outline" tone="neutral" />
        )}
      </View>
    </View>
  );
}
