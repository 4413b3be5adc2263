import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { BottomSheet, Button, FormTextField, useSheetAction } from '@/components/ui';

const MAX_NAME_LENGTH = 80;

const formSchema = z.object({
  productName: z.string().trim().min(1, 'Enter a name so you can find this scan later.'),
});

interface ScanNameSheetProps {
  initialName: string;
  isVisible: boolean;
  onClose: () => void;
  /** Runs after the sheet has closed. The sheet keeps the name, in case saving fails. */
  onSubmit: (productName: string) => void;
}

export function ScanNameSheet({
  initialName,
  onSubmit,
  ...sheetProps
}: ScanNameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { productName: initialName },
  });
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  const submitName = handleSubmit(({ productName }) => closeThenRun(() => onSubmit(productName)));

  return (
    <BottomSheet
      {...sheetProps}
      title="Name this scan"
      onClosed={runPendingAction}
      footer={
        <Button label={initialName ? 'Save name' : 'Add to saved scans'} onPress={submitName} />
      }
    >
      <FormTextField
        control={control}
        name="productName"
        label="Product name"
        placeholder="Daily barrier cream"
        autoFocus
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => submitName()}
      />
    </BottomSheet>
  );
}
