import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Selectable, type Option } from './Selectable';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A 44-point target around the 36-point pill. */
const targetClassName = 'max-w-full py-1';

interface ChipPillProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

function ChipPill({ label, icon, isSelected = false }: ChipPillProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <View
      className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 ${isSelected ? 'bg-primary' : 'bg-primary-tint'}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends ChipPillProps {
  onPress: () => void;
  /** Replaces `label` for screen readers, such as "Remove fragrance". */
  accessibilityLabel?: string;
}

/** A chip that acts as a button. Choices use `SingleChoiceChips` or `MultipleChoiceChips`. */
export function Chip({ onPress, accessibilityLabel, ...pillProps }: ChipProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={targetClassName}
    >
      <ChipPill {...pillProps} />
    </Touchable>
  );
}

interface ChipGroupProps {
  /** Names the group for screen readers; not drawn. */
  label: string;
  /** One row that scrolls past the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
}

interface ChipLayoutProps extends ChipGroupProps {
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

function ChipLayout({
  label,
  role,
  isScrollable = false,
  children,
}: ChipLayoutProps): ReactElement {
  const group = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-x-2 ${isScrollable ? 'px-gutter' : 'flex-wrap'}`}
    >
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
    </View>
  );
}

interface SingleChoiceChipsProps<Value> extends ChipGroupProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SingleChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  ...groupProps
}: SingleChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipLayout role="radiogroup" {...groupProps}>
      {options.map((option) => (
        <Selectable
          key={option.value}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={targetClassName}
        >
          <ChipPill label={option.label} icon={option.icon} isSelected={option.value === value} />
        </Selectable>
      ))}
    </ChipLayout>
  );
}

interface MultipleChoiceChipsProps<Value> extends ChipGroupProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultipleChoiceChips<Value extends string | number>({
  options,
  values,
  onChange,
  ...groupProps
}: MultipleChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipLayout role="group" {...groupProps}>
      {options.map(({ value, label, icon }) => {
        const isSelected = values.includes(value);
        return (
          <Selectable
            key={value}
            role="checkbox"
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])
            }
            className={targetClassName}
          >
            <ChipPill
              label={label}
              icon={isSelected ? 'checkmark' : (icon ?? 'add')}
              isSelected={isSelected}
            />
          </Selectable>
        );
      })}
    </ChipLayout>
  );
}
