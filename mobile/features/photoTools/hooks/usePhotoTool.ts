import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';

import type { DiscardGuardHandle } from '@/components/ui';
import { type Person, usePerson } from '@/features/people';
import { usePhotoPicker } from '@/features/photos';
import { ME_ID, useProfile } from '@/features/profile';
import { type ImageFile, type PhotoSource, type PickedPhoto, useServices } from '@/services';

const IMAGE_MAX_SIDE = 1024;

export interface ToolPhoto {
  /** What the journal stores. */
  original: PickedPhoto;
  /** The upright, reduced copy that a tool measures. */
  image: ImageFile;
}

export interface PhotoTool {
  /** Undefined until the user has said whose photo it is. */
  personId: string | undefined;
  /** Also undefined for a client who was deleted. */
  person: Person | undefined;
  selectPerson(personId: string): void;
  chooseSource(): void;
  pickPhoto(source: PhotoSource): void;
  isBusy: boolean;
  sheets: ReactElement;
  guardRef: RefObject<DiscardGuardHandle | null>;
}

/** The person and the photo picker of a tool's screen. Render the screen in a `PhotoToolFrame`. */
export function usePhotoTool(
  initialPersonId: string | undefined,
  onPhoto: (photo: ToolPhoto) => unknown,
): PhotoTool {
  const { fileStorage, imageEditor } = useServices();
  const { path } = useProfile();
  const defaultPersonId = path === 'personal' ? ME_ID : undefined;
  const [personId, selectPerson] = useState(initialPersonId ?? defaultPersonId);
  const person = usePerson(personId);
  const guardRef = useRef<DiscardGuardHandle>(null);
  const imageUrisRef = useRef<string[]>([]);

  const picker = usePhotoPicker({
    title: 'Use another photo',
    getRecoveryParams: () => ({ personId }),
    async onPicked(original) {
      const image = await imageEditor.resizeImage(original.uri, IMAGE_MAX_SIDE);
      imageUrisRef.current.push(image.uri);
      await onPhoto({ original, image });
    },
  });

  useEffect(() => {
    const imageUris = imageUrisRef.current;
    return () =>
      void Promise.allSettled(imageUris.map((uri) => fileStorage.deleteTemporaryFile(uri)));
  }, [fileStorage]);

  return { ...picker, personId, person, selectPerson, guardRef };
}
