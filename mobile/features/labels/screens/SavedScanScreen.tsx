import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  ActionSheet,
  ConfirmationSheet,
  Disclaimer,
  IconButton,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { MissingRecordScreen } from '@/features/people';
import { useCommit } from '@/hooks/useCommit';
import { deleteRecord, patchRecord, useRecord } from '@/store';

import { LabelReport } from '../components/LabelReport';
import { ScanNameSheet } from '../components/ScanNameSheet';
import { usePersonOrMe } from '../hooks/usePersonOrMe';
import { labelScanCollection } from '../schema';

export function SavedScanScreen({
  route,
}: StaticScreenProps<{ scanId: string; personId?: string }>): ReactElement {
  const { scanId } = route.params;
  const navigation = useNavigation();
  const commit = useCommit();
  const scan = useRecord(labelScanCollection, scanId);
  const [personId, setPersonId] = useState(route.params.personId ?? scan?.personId);
  const person = usePersonOrMe(personId);
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  async function deleteScan(): Promise<void> {
    if (await commit(deleteRecord(labelScanCollection, scanId))) navigation.goBack();
  }

  if (!scan || !person) {
    return (
      <MissingRecordScreen
        title="This scan was deleted"
        message="Scan the label again to check it."
      />
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Saved scan"
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label="Rename or delete"
              onPress={() => setVisibleSheet('actions')}
            />
          }
        />
      }
      footer={<Disclaimer variant="nonMedical" />}
    >
      <LabelReport
        title={scan.productName}
        entries={scan.ingredients}
        person={person}
        onChangePerson={setPersonId}
        onChangeEntries={(ingredients) =>
          commit(patchRecord(labelScanCollection, scanId, { ingredients }))
        }
      />
      <ActionSheet
        title={scan.productName}
        isVisible={visibleSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          {
            label: 'Rename scan',
            icon: 'create-outline',
            onPress: () => setVisibleSheet('rename'),
          },
          {
            label: 'Delete scan',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setVisibleSheet('delete'),
          },
        ]}
      />
      <ScanNameSheet
        initialName={scan.productName}
        isVisible={visibleSheet === 'rename'}
        onClose={closeSheet}
        onSubmit={(productName) =>
          commit(patchRecord(labelScanCollection, scanId, { productName }))
        }
      />
      <ConfirmationSheet
        title="Delete this scan?"
        message={`“${scan.productName}” and its ingredient list will be removed.`}
        confirmLabel="Delete scan"
        isVisible={visibleSheet === 'delete'}
        onClose={closeSheet}
        onConfirm={deleteScan}
      />
    </Screen>
  );
}
