import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type ActionSheetItem, IconButton, useToast } from '@/components/ui';
import { clientCollection, type Person, PhotoConsentSheet } from '@/features/people';
import { useCommit } from '@/hooks/useCommit';
import { formatCalendarDate } from '@/lib/dates';
import { deleteRecord, useAppDispatch, useRecord } from '@/store';

import { planConsentWithdrawal } from '../deletion';
import { DeleteClientSheet, WithdrawConsentSheet } from './DeletionSheets';

type Sheet = 'menu' | 'consent' | 'withdrawal' | 'deletion';

/** The header button of a client's journal, with the sheets that it leads to. */
export function ClientMenu({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const showToast = useToast();
  const [visibleSheet, setVisibleSheet] = useState<Sheet | null>(null);
  const { id: clientId, name } = person;
  const consentDate = useRecord(clientCollection, clientId)?.photoConsentDate;
  const closeSheet = (): void => setVisibleSheet(null);

  async function withdrawConsent(): Promise<void> {
    if (await commit(...dispatch(planConsentWithdrawal(clientId)))) {
      showToast({ message: 'Photo consent withdrawn.' });
    }
  }

  async function deleteClient(): Promise<void> {
    navigation.goBack();
    if (await commit(deleteRecord(clientCollection, clientId))) {
      showToast({ message: 'Client deleted.' });
    }
  }

  const consentAction: ActionSheetItem = consentDate
    ? {
        label: 'Withdraw photo consent',
        description: `Given on ${formatCalendarDate(consentDate)}`,
        icon: 'eye-off-outline',
        onPress: () => setVisibleSheet('withdrawal'),
      }
    : {
        label: 'Record photo consent',
        description: 'Needed before the first photo',
        icon: 'shield-checkmark-outline',
        onPress: () => setVisibleSheet('consent'),
      };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Client options"
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        title={name}
        isVisible={visibleSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            label: 'Edit client',
            description: 'Name, skin details and sensitivities',
            icon: 'create-outline',
            onPress: () => navigation.navigate('ClientForm', { clientId }),
          },
          consentAction,
          {
            label: 'Delete client',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setVisibleSheet('deletion'),
          },
        ]}
      />
      <PhotoConsentSheet
        person={person}
        isVisible={visibleSheet === 'consent'}
        onClose={closeSheet}
      />
      <WithdrawConsentSheet
        clientId={clientId}
        name={name}
        isVisible={visibleSheet === 'withdrawal'}
        onClose={closeSheet}
        onConfirm={withdrawConsent}
      />
      <DeleteClientSheet
        clientId={clientId}
        name={name}
        isVisible={visibleSheet === 'deletion'}
        onClose={closeSheet}
        onConfirm={deleteClient}
      />
    </>
  );
}
