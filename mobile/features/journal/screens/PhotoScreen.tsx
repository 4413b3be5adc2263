import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Screen, ScreenHeader, Text, useToast } from '@/components/ui';
import { usePerson } from '@/features/people';
import { type Photo, photoCollection } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { formatTimestamp } from '@/lib/dates';
import { deleteRecord, useRecord } from '@/store';

import { DeletePhotoSheet } from '../components/DeletionSheets';
import { MissingPhotoScreen } from '../components/MissingPhotoScreen';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { usePersonPhotos } from '../hooks/records';

function PhotoViewer({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id: photoId, clientId: personId } = photo;
  const person = usePerson(personId);
  const photos = usePersonPhotos(personId);
  const index = photos.indexOf(photo);
  const earlierPhoto = photos[index + 1];
  const laterPhoto = photos[index - 1];

  function showPhoto(nextPhoto: Photo | undefined): void {
    if (nextPhoto) navigation.dispatch(CommonActions.setParams({ photoId: nextPhoto.id }));
  }

  async function deletePhoto(): Promise<void> {
    navigation.goBack();
    if (await commit(deleteRecord(photoCollection, photoId))) {
      showToast({ message: 'Photo deleted.' });
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={person?.name}
          trailing={
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          }
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Edit details"
            variant={photos.length > 1 ? 'outline' : 'primary'}
            className="grow"
            onPress={() => navigation.navigate('PhotoForm', { photoId })}
          />
          {photos.length > 1 && (
            <Button
              label="Compare"
              className="grow"
              onPress={() => navigation.navigate('Compare', { personId, photoId })}
            />
          )}
        </View>
      }
    >
      <ZoomablePhoto
        key={photoId}
        photo={photo}
        onSwipe={(direction) => showPhoto(direction === 'left' ? laterPhoto : earlierPhoto)}
      />
      <View className="gap-2 px-gutter pt-3">
        <View className="flex-row items-center gap-3">
          <IconButton
            icon="arrow-back"
            label="Earlier photo"
            isDisabled={!earlierPhoto}
            onPress={() => showPhoto(earlierPhoto)}
          />
          <View aria-live="polite" className="flex-1">
            <Text variant="section" role="heading" className="text-center">
              {formatTimestamp(photo.takenAt)}
            </Text>
            <Text variant="caption" className="text-center">
              {photos.length - index} of {photos.length} · pinch to zoom
            </Text>
          </View>
          <IconButton
            icon="arrow-forward"
            label="Later photo"
            isDisabled={!laterPhoto}
            onPress={() => showPhoto(laterPhoto)}
          />
        </View>
        <Text color={photo.note ? 'text' : 'textSubtle'} numberOfLines={3} className="text-center">
          {photo.note || 'No note yet'}
        </Text>
      </View>
      <DeletePhotoSheet
        photoId={photoId}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deletePhoto}
      />
    </Screen>
  );
}

export function PhotoScreen({ route }: StaticScreenProps<{ photoId: string }>): ReactElement {
  const photo = useRecord(photoCollection, route.params.photoId);
  return photo ? <PhotoViewer photo={photo} /> : <MissingPhotoScreen />;
}
