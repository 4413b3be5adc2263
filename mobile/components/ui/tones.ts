import type { ColorToken } from '@/constants/theme';

/** Each tone pairs a background class with a foreground that keeps 4.5:1 contrast on it. */
export const tones = {
  primary: { background: 'bg-primary-tint', color: 'primaryText' },
  neutral: { background: 'bg-surface-elevated', color: 'textMuted' },
  info: { background: 'bg-info-tint', color: 'info' },
  tertiary: { background: 'bg-tertiary-tint', color: 'tertiary' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
  accent: { background: 'bg-accent', color: 'onAccent' },
} satisfies Record<string, { background: string; color: ColorToken }>;

export type Tone = keyof typeof tones;
