import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Text, useTheme } from '@/components/ui';

import { type PhotoReference, type PhotoSize, usePhotoUri } from '../hooks/usePhotoUri';

interface StoredPhotoProps {
  photo: PhotoReference;
  size: PhotoSize;
  /** Describes the photo for screen readers. */
  label: string;
  contentFit?: 'cover' | 'contain';
  /** Sets the size and corner radius. */
  className?: string;
  style?: ViewStyle;
}

export function StoredPhoto({
  photo,
  size,
  label,
  contentFit = 'cover',
  className = '',
  style,
}: StoredPhotoProps): ReactElement {
  const { colors } = useTheme();
  const { status, uri } = usePhotoUri(photo, size);
  const background =
    status === 'ready' && contentFit === 'contain' ? 'bg-transparent' : 'bg-surface-elevated';

  return (
    <View
      accessible
      role="img"
      aria-label={status === 'unavailable' ? `${label}, not downloaded yet` : label}
      className={`items-center justify-center overflow-hidden ${background} ${className}`}
      style={style}
    >
      {status === 'ready' && (
        // A disk cache would keep a copy of the photo after it is deleted.
        <Image
          source={uri}
          contentFit={contentFit}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loading' && size === 'full' && (
        <ActivityIndicator aria-hidden color={colors.textSubtle} />
      )}
      {status === 'unavailable' && <Icon name="cloud-offline-outline" color="textMuted" />}
      {status === 'unavailable' && size === 'full' && (
        <Text variant="secondary" className="px-3 text-center">
          Not downloaded yet
        </Text>
      )}
    </View>
  );
}
