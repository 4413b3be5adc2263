import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCommit } from '@/hooks/useCommit';
import { useServices } from '@/services';
import { deleteRecord, useRecord } from '@/store';

import { PENDING_PICK_ID, pendingPickCollection } from '../schema';

/** Android can kill the app while the camera is open. This returns the photo to its screen. */
export function PendingPickRecovery(): null {
  const navigation = useNavigation();
  const { crashReporter, photoPicker } = useServices();
  const commit = useCommit();
  const pendingPick = useRecord(pendingPickCollection, PENDING_PICK_ID);

  const recoverPhoto = useEffectEvent(async () => {
    if (!pendingPick) return;
    const recoveredPhoto = await photoPicker.getPendingPhoto();
    await commit(deleteRecord(pendingPickCollection, PENDING_PICK_ID));
    if (!recoveredPhoto) return;
    const { screen, params } = pendingPick;
    navigation.dispatch(CommonActions.navigate(screen, { ...params, recoveredPhoto }));
  });

  useEffect(() => {
    recoverPhoto().catch(crashReporter.recordError);
  }, [crashReporter]);

  return null;
}
