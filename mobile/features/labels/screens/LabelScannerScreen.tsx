import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  Button,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  TextButton,
  TextField,
  useToast,
} from '@/components/ui';
import { usePhotoPicker } from '@/features/photos';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, OFFLINE_MESSAGE } from '@/lib/api';
import { type PickedPhoto, useServices } from '@/services';

import { parseLabel } from '../api';
import { PhotoPrompt } from '../components/PhotoPrompt';
import { RecentScans } from '../components/RecentScans';
import { useLabelDraft } from '../hooks/useLabelDraft';
import { readLabelPhoto, validateLabelText } from '../labelText';
import { mergePhotoText } from '../mergePhotoText';

export function LabelScannerScreen({
  route,
}: StaticScreenProps<{ personId?: string } | undefined>): ReactElement {
  const personId = route.params?.personId;
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [text, setText] = useLabelDraft();
  const hasText = text !== '';
  const [textError, setTextError] = useState<string>();
  const [isPhotoUnreadable, setIsPhotoUnreadable] = useState(false);
  const parsing = useMutation({ mutationFn: () => parseLabel(services.api, text) });
  const photoPicker = usePhotoPicker({ title: 'Add a label photo', onPicked: addPhotoText });

  function changeText(nextText: string): void {
    setText(nextText);
    setTextError(undefined);
    setIsPhotoUnreadable(false);
  }

  async function addPhotoText(photo: PickedPhoto): Promise<void> {
    const photoText = await readLabelPhoto(services, photo.uri);
    if (photoText === '') setIsPhotoUnreadable(true);
    else changeText(mergePhotoText(text, photoText));
  }

  function clearText(): void {
    changeText('');
    showToast({
      message: 'Text cleared.',
      tone: 'info',
      action: { label: 'Undo', onPress: () => changeText(text) },
    });
  }

  function submitText(): void {
    Keyboard.dismiss();
    const validationError = validateLabelText(text);
    setTextError(validationError);
    if (validationError) return;
    parsing.mutate(undefined, {
      onSuccess: (entries) => navigation.navigate('LabelResult', { entries, personId }),
      onError: (error) => setTextError(getErrorMessage(error)),
    });
  }

  // Once there is text, the field comes first, so that it stays clear of the keyboard.
  const photoPrompt = (
    <PhotoPrompt
      hasText={hasText}
      isReading={photoPicker.isBusy}
      onPickPhoto={photoPicker.pickPhoto}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Label Scanner"
          trailing={
            <IconButton
              icon="bookmark-outline"
              label="Open saved scans"
              onPress={() => navigation.navigate('SavedScans', { personId })}
            />
          }
        />
      }
      footer={
        <Button
          label="Check ingredients"
          variant={hasText ? 'primary' : 'outline'}
          isLoading={parsing.isPending}
          isDisabled={!isOnline || photoPicker.isBusy}
          onPress={submitText}
        />
      }
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={OFFLINE_MESSAGE}
          message="You can still add a photo or type. Your text is kept until you’re back online."
        />
      )}
      {isPhotoUnreadable && (
        <Notice
          tone="danger"
          title="No text found in that photo"
          message="Move closer, avoid glare and hold still, or type the list below."
        />
      )}
      {!hasText && photoPrompt}
      <TextField
        label="Ingredient list"
        placeholder="Or type or paste it: Water, Glycerin, …"
        hint={hasText ? 'Compare it with the label and fix anything missing.' : undefined}
        error={textError}
        className={hasText ? 'h-56' : ''}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        readOnly={photoPicker.isBusy}
        value={text}
        onChangeText={changeText}
      />
      {hasText && (
        <TextButton
          label="Start over"
          icon="refresh-outline"
          isDisabled={photoPicker.isBusy}
          onPress={clearText}
        />
      )}
      {hasText && photoPrompt}
      <RecentScans personId={personId} />
      {photoPicker.sheets}
    </Screen>
  );
}
