import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  /** A smaller drawing, for a section of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={`items-center justify-center gap-4 px-gutter ${isCompact ? 'py-3' : 'grow py-8'}`}
    >
      <Illustration name={illustration} width={isCompact ? 156 : 240} />
      <View className="max-w-[300px] gap-2">
        <Text variant={isCompact ? 'section' : 'subheading'} role="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} size={isCompact ? 'small' : 'regular'} className="mt-1" />}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  isOffline?: boolean;
  isCompact?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  isOffline = false,
  title = isOffline ? 'Needs a connection' : 'Something went wrong',
  isCompact,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title}
      message={message}
      isCompact={isCompact}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
