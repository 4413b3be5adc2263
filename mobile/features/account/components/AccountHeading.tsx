import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LogoMark } from '@/components/illustrations';
import { Icon, Text, type IconName } from '@/components/ui';

const TINT_CLASS_NAMES = {
  primary: 'bg-primary-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

interface AccountHeadingProps {
  title: string;
  /** Defaults to the logo. */
  icon?: IconName;
  tone?: keyof typeof TINT_CLASS_NAMES;
  children: ReactNode;
}

export function AccountHeading({
  title,
  icon,
  tone = 'primary',
  children,
}: AccountHeadingProps): ReactElement {
  return (
    <View className="items-center gap-2 py-3">
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${TINT_CLASS_NAMES[tone]}`}
      >
        {icon ? <Icon name={icon} size={34} color={tone} /> : <LogoMark size={42} />}
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="w-full text-center">
        {children}
      </Text>
    </View>
  );
}
