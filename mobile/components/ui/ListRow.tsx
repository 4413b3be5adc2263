import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { Icon, IconContainer, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export const rowClassName = 'min-h-14 flex-row items-center gap-3 py-3';

export interface RowContentProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A thumbnail or avatar in place of `icon`. */
  leading?: ReactNode;
  /** Emphasized text at the trailing edge, such as "1.5 h". */
  value?: string;
  trailing?: ReactNode;
  /** Drawn under the subtitle, such as badges. */
  children?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      {icon && <IconContainer icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {value ? <Text variant="rowTitle">{value}</Text> : null}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `value` or `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  hasChevron,
  isDisabled = false,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={rowClassName}>
        <RowContent {...content} />
      </View>
    );
  }
  const isChevronVisible = hasChevron ?? !(content.value || content.trailing || isDisabled);
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} className={rowClassName}>
      <RowContent {...content} tone={isDisabled ? 'neutral' : content.tone} />
      {isChevronVisible && <Icon name="chevron-forward" size={18} color="textSubtle" />}
    </Touchable>
  );
}
