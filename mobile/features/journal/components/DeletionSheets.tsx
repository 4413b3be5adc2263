import { type ReactElement, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui';
import { clientCollection, getFirstName } from '@/features/people';
import { photoCollection } from '@/features/photos';
import { formatList } from '@/lib/text';
import {
  type AppThunk,
  GUEST_OWNER_ID,
  selectOwnerId,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import { describeConsentWithdrawal, describeDescendants } from '../deletion';

interface DeletionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

interface ClientSheetProps extends DeletionSheetProps {
  clientId: string;
  name: string;
}

/**
 * Returns a sentence that names `subjects` and the results of `query`. The query reads every record,
 * so it runs only while the sheet is open. Its last result stays while the sheet slides away.
 */
function useDeletionMessage(
  isVisible: boolean,
  subjects: string[],
  query: AppThunk<string[]>,
): string {
  const dispatch = useAppDispatch();
  const isGuest = useAppSelector(selectOwnerId) === GUEST_OWNER_ID;
  const [lastList, setLastList] = useState('');
  const list = isVisible ? formatList([...subjects, ...dispatch(query)]) : lastList;
  if (list !== lastList) setLastList(list);

  const scope = isGuest ? 'this phone' : 'this phone and your backup';
  return list && `${list} will be deleted from ${scope}. This can’t be undone.`;
}

export function DeleteClientSheet({
  clientId,
  name,
  ...sheetProps
}: ClientSheetProps): ReactElement {
  const message = useDeletionMessage(
    sheetProps.isVisible,
    [`${getFirstName(name)}’s details`],
    describeDescendants([{ collection: clientCollection.name, id: clientId }]),
  );
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={`Delete ${name}?`}
      message={message}
      confirmLabel="Delete client"
      cancelLabel="Keep client"
    />
  );
}

export function WithdrawConsentSheet({
  clientId,
  name,
  ...sheetProps
}: ClientSheetProps): ReactElement {
  const message = useDeletionMessage(sheetProps.isVisible, [], describeConsentWithdrawal(clientId));
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={`Withdraw ${getFirstName(name)}’s photo consent?`}
      message={`${message || 'There are no photos to delete.'} Visit notes and routines stay.`}
      icon="eye-off-outline"
      confirmLabel="Withdraw consent"
    />
  );
}

export function DeletePhotoSheet({
  photoId,
  ...sheetProps
}: DeletionSheetProps & { photoId: string }): ReactElement {
  const message = useDeletionMessage(
    sheetProps.isVisible,
    ['This photo'],
    describeDescendants([{ collection: photoCollection.name, id: photoId }]),
  );
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Delete this photo?"
      message={message}
      confirmLabel="Delete photo"
      cancelLabel="Keep it"
    />
  );
}
