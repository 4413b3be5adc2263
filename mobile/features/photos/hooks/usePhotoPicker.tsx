import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommit } from '@/hooks/useCommit';
import { type PhotoSource, type PickedPhoto, useServices } from '@/services';
import { deleteRecord, putRecord } from '@/store';

import { PhotoPickerSheets, type PickerSheet } from '../components/PhotoPickerSheets';
import { PENDING_PICK_ID, pendingPickCollection } from '../schema';

interface PhotoPickerOptions {
  /** The title of the sheet that offers the camera and the library. */
  title: string;
  /** The file at `photo.uri` is deleted when the screen closes. */
  onPicked: (photo: PickedPhoto) => unknown;
  /** Route parameters that restore the screen's state if Android kills the app meanwhile. */
  getRecoveryParams?: () => object;
}

interface PhotoPickerControls {
  /** Asks for the source, then opens it. */
  chooseSource(): void;
  pickPhoto(source: PhotoSource): void;
  /** True from opening the picker until `onPicked` has finished. */
  isBusy: boolean;
  /** Render this once in the screen. */
  sheets: ReactElement;
}

const FAILURE_MESSAGE = 'That photo couldn’t be added. Check your free space, or try another.';

/** Picks a photo for the current screen, with both permission flows. */
export function usePhotoPicker(options: PhotoPickerOptions): PhotoPickerControls {
  const navigation = useNavigation();
  const route = useRoute();
  const { fileStorage, photoPicker } = useServices();
  const commit = useCommit();
  const [visibleSheet, setVisibleSheet] = useState<PickerSheet | null>(null);
  const pickedUrisRef = useRef<string[]>([]);

  const delivery = useAsyncAction(async (photo: PickedPhoto) => {
    try {
      await options.onPicked(photo);
    } finally {
      pickedUrisRef.current.push(photo.uri);
    }
  }, FAILURE_MESSAGE);

  const pick = useAsyncAction(async (source: PhotoSource) => {
    const params = { ...route.params, ...options.getRecoveryParams?.() };
    await commit(
      putRecord(pendingPickCollection, { id: PENDING_PICK_ID, screen: route.name, params }),
    );
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await delivery.run(result.photo);
      if (result.status === 'denied') setVisibleSheet(`${source}Denied`);
    } finally {
      await commit(deleteRecord(pendingPickCollection, PENDING_PICK_ID));
    }
  }, FAILURE_MESSAGE);

  // `PendingPickRecovery` adds this parameter to whichever route opened the picker.
  const { recoveredPhoto } = (route.params ?? {}) as { recoveredPhoto?: PickedPhoto };
  const deliverPhoto = useEffectEvent((photo: PickedPhoto) => {
    // A tab keeps its parameters, and would otherwise receive the photo again when it remounts.
    navigation.dispatch(CommonActions.setParams({ recoveredPhoto: undefined }));
    return delivery.run(photo);
  });
  useEffect(() => {
    if (recoveredPhoto) void deliverPhoto(recoveredPhoto);
  }, [recoveredPhoto]);

  // The picker's copies still have their location metadata.
  useEffect(() => {
    const pickedUris = pickedUrisRef.current;
    return () =>
      void Promise.allSettled(pickedUris.map((uri) => fileStorage.deleteTemporaryFile(uri)));
  }, [fileStorage]);

  return {
    chooseSource: () => setVisibleSheet('source'),
    pickPhoto: pick.run,
    isBusy: pick.isPending || delivery.isPending,
    sheets: (
      <PhotoPickerSheets
        title={options.title}
        visibleSheet={visibleSheet}
        onClose={() => setVisibleSheet(null)}
        onPick={pick.run}
      />
    ),
  };
}
