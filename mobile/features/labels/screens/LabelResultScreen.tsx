import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Button,
  DiscardGuard,
  Disclaimer,
  IconButton,
  Screen,
  ScreenHeader,
  useToast,
} from '@/components/ui';
import { MissingPersonScreen } from '@/features/people';
import { ME_ID } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { getTimestamp } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { deleteRecord, putRecord } from '@/store';

import { LabelReport } from '../components/LabelReport';
import { ScanNameSheet } from '../components/ScanNameSheet';
import { usePersonOrMe } from '../hooks/usePersonOrMe';
import {
  LABEL_DRAFT_ID,
  labelDraftCollection,
  type LabelEntry,
  labelScanCollection,
} from '../schema';

/** The result of a scan that has not been saved. */
export function LabelResultScreen({
  route,
}: StaticScreenProps<{ entries: LabelEntry[]; personId?: string }>): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const showToast = useToast();
  const [scanId] = useState(createId);
  const [entries, setEntries] = useState(route.params.entries);
  const [personId, setPersonId] = useState(route.params.personId ?? ME_ID);
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const person = usePersonOrMe(personId);

  const { save, isSaving, guardRef } = useSaveAndLeave(
    (productName: string) =>
      commit(
        putRecord(labelScanCollection, {
          id: scanId,
          productName,
          personId,
          ingredients: entries,
          createdAt: getTimestamp(),
        }),
        deleteRecord(labelDraftCollection, LABEL_DRAFT_ID),
      ),
    () => {
      navigation.dispatch(StackActions.replace('SavedScan', { scanId }));
      showToast({ message: 'Scan saved.' });
    },
  );

  async function changeEntries(nextEntries: LabelEntry[]): Promise<boolean> {
    setEntries(nextEntries);
    return true;
  }

  if (!person) return <MissingPersonScreen />;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Label Scanner"
          trailing={
            <IconButton icon="create-outline" label="Edit the text" onPress={navigation.goBack} />
          }
        />
      }
      footer={
        <>
          <Disclaimer variant="nonMedical" />
          <Button
            label="Save scan"
            isLoading={isSaving}
            onPress={() => setIsNameSheetVisible(true)}
          />
        </>
      }
    >
      <LabelReport
        title="New scan"
        entries={entries}
        person={person}
        onChangePerson={setPersonId}
        onChangeEntries={changeEntries}
      />
      <ScanNameSheet
        initialName=""
        isVisible={isNameSheetVisible}
        onClose={() => setIsNameSheetVisible(false)}
        onSubmit={save}
      />
      <DiscardGuard ref={guardRef} isDirty={entries !== route.params.entries} />
    </Screen>
  );
}
