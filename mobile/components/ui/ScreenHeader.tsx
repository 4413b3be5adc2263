import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

interface ScreenHeaderProps {
  variant?: 'pushed' | 'tab';
  title?: string;
  /** A line above a tab's title. */
  eyebrow?: string;
  /** Usually one `IconButton`. */
  trailing?: ReactNode;
  /** Replaces `navigation.goBack()` for the header's and Android's back buttons. */
  onBack?: () => void;
}

function TabHeader({ title, eyebrow, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-2 pt-3">
      <View className="min-h-11 flex-1 justify-center">
        {eyebrow ? <Text variant="secondary">{eyebrow}</Text> : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

function PushedHeader({ title, trailing, onBack }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  useAndroidBack(onBack);
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
      <View className="flex-1">
        {title ? (
          <Text variant="navigationTitle" role="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  return props.variant === 'tab' ? <TabHeader {...props} /> : <PushedHeader {...props} />;
}
