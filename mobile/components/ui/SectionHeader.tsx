import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton, type Action } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Static text at the trailing edge, such as "2 of 3 done". */
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-3 -mt-1 min-h-11 flex-row items-center gap-3">
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {detail ? (
        <Text variant="strong" color="primaryText">
          {detail}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}
