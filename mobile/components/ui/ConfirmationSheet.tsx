import type { ReactElement, ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useSheetAction } from './useSheetAction';

interface ConfirmationSheetProps extends SheetProps {
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after `onClose`, once the sheet has left the screen. */
  onConfirm: () => void;
  tone?: 'danger' | 'primary';
  icon?: IconName;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  tone = 'danger',
  icon = tone === 'danger' ? 'trash-outline' : undefined,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  return (
    <BottomSheet
      {...sheetProps}
      icon={icon}
      tone={tone}
      onClosed={runPendingAction}
      footer={
        <>
          <Button label={confirmLabel} variant={tone} onPress={() => closeThenRun(onConfirm)} />
          <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </BottomSheet>
  );
}
