import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { StoredPhoto } from '@/features/photos';
import { useToday } from '@/hooks/clock';
import { buildOptions } from '@/lib/options';

import { formatShortDate, getPhotoDate, pairSideLabels, type PhotoPair } from '../timeline';
import { PhotoCaption } from './PhotoCaption';

interface SideBySideProps {
  pair: PhotoPair;
  /** Draws shorter photos, without the "Before" and "After" captions. */
  isCompact?: boolean;
}

/** Pressing a photo opens it in the viewer. */
export function SideBySide({ pair, isCompact = false }: SideBySideProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <View className="flex-row gap-1.5">
      {buildOptions(pairSideLabels).map(({ value: side, label }) => {
        const photo = pair[side];
        const date = formatShortDate(getPhotoDate(photo), today);
        return (
          <Touchable
            key={side}
            aria-label={`${label}, ${date}`}
            className="flex-1"
            onPress={() => navigation.navigate('Photo', { photoId: photo.id })}
          >
            <StoredPhoto
              photo={photo}
              size="full"
              label={label}
              className="rounded-field"
              style={{ aspectRatio: isCompact ? 0.85 : 0.66 }}
            />
            {!isCompact && <PhotoCaption text={label} className="left-2 top-2" />}
            <PhotoCaption text={date} className="bottom-2 left-2" />
          </Touchable>
        );
      })}
    </View>
  );
}
