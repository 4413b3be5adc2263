import type { ReactElement } from 'react';

import { ActionSheet, ConfirmationSheet } from '@/components/ui';
import { type PhotoSource, useServices } from '@/services';

export type PickerSheet = 'source' | 'cameraDenied' | 'libraryDenied';

interface PhotoPickerSheetsProps {
  title: string;
  visibleSheet: PickerSheet | null;
  onClose: () => void;
  onPick: (source: PhotoSource) => void;
}

export function PhotoPickerSheets({
  title,
  visibleSheet,
  onClose,
  onPick,
}: PhotoPickerSheetsProps): ReactElement {
  const { systemLinks } = useServices();
  const libraryAction = {
    label: 'Choose from library',
    icon: 'images-outline',
    onPress: () => onPick('library'),
  } as const;

  return (
    <>
      <ActionSheet
        title={title}
        isVisible={visibleSheet === 'source'}
        onClose={onClose}
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => onPick('camera') },
          libraryAction,
        ]}
      />
      <ActionSheet
        title="Camera access is off"
        message="You can use a photo from your library, or allow the camera in Settings."
        isVisible={visibleSheet === 'cameraDenied'}
        onClose={onClose}
        actions={[
          libraryAction,
          { label: 'Open Settings', icon: 'settings-outline', onPress: systemLinks.openSettings },
        ]}
      />
      <ConfirmationSheet
        title="Photo access is off"
        message="Lamella opens only the photos you choose. Allow photo access in Settings, then try again."
        icon="images-outline"
        tone="primary"
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        isVisible={visibleSheet === 'libraryDenied'}
        onClose={onClose}
        onConfirm={systemLinks.openSettings}
      />
    </>
  );
}
