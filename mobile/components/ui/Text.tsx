import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useTheme } from './ThemeProvider';

const variants = {
  metric: 'font-semibold text-[48px] leading-[60px] tracking-[-1.4px]',
  display: 'font-semibold text-[34px] leading-[43px] tracking-[-1px]',
  title: 'font-semibold text-[28px] leading-[36px] tracking-[-0.84px]',
  heading: 'font-semibold text-[24px] leading-[31px] tracking-[-0.72px]',
  subheading: 'font-semibold text-[20px] leading-[27px] tracking-[-0.5px]',
  section: 'font-semibold text-[18px] leading-[25px] tracking-[-0.3px]',
  navigationTitle: 'font-semibold text-[17px] leading-[24px]',
  rowTitle: 'font-semibold text-[15px] leading-[21px]',
  reading: 'font-regular text-[16px] leading-[26px]',
  body: 'font-regular text-[15px] leading-[22px]',
  strong: 'font-semibold text-[13px] leading-[19px]',
  label: 'font-medium text-[13px] leading-[19px]',
  secondary: 'font-regular text-[13px] leading-[19px]',
  caption: 'font-regular text-[12px] leading-[18px]',
  tabLabel: 'font-regular text-[11px] leading-[16px]',
  badge: 'font-semibold text-[11px] leading-[16px]',
  overline: 'font-semibold text-[11px] uppercase leading-[16px] tracking-[0.8px]',
};

export type TextVariant = keyof typeof variants;

const defaultColors: Partial<Record<TextVariant, ColorToken>> = {
  secondary: 'textMuted',
  caption: 'textSubtle',
  overline: 'textSubtle',
};

/** Text that is already large scales less with the system font size. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  metric: 1.2,
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  navigationTitle: 1.3,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${variants[variant]} ${className}`}
      style={[{ color: colors[color ?? defaultColors[variant] ?? 'text'] }, style]}
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      {...textProps}
    />
  );
}
