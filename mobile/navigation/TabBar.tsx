import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';

const TAB_ICONS = {
  Home: 'home',
  Learn: 'book',
  Tools: 'flask',
  Journal: 'images',
  Profile: 'person',
} as const;

export type TabParamList = Record<keyof typeof TAB_ICONS, undefined>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'textSubtle';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 items-center justify-center pb-1 pt-2"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? 'badge' : 'tabLabel'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
