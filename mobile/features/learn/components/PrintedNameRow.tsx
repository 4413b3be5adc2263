import { type ReactElement, useState } from 'react';

import { BottomSheet, Button, ListGroup, ListRow, TextField } from '@/components/ui';
import { ME_ID, profileCollection, useProfile } from '@/features/profile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommit } from '@/hooks/useCommit';
import { patchRecord } from '@/store';

/** Edits the name that certificates and progress cards print. */
export function PrintedNameRow(): ReactElement {
  const commit = useCommit();
  const savedName = useProfile().name;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedName, setTypedName] = useState<string>();
  const name = typedName ?? savedName;

  const saveName = useAsyncAction(() => {
    setIsSheetVisible(false);
    return commit(patchRecord(profileCollection, ME_ID, { name: name.trim() }));
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person-outline"
          tone={savedName ? 'primary' : 'warning'}
          title={savedName ? 'Change your name' : 'Add your name'}
          subtitle="For certificates and cards"
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <BottomSheet
        title="What name should we print?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Save name" isDisabled={name.trim() === ''} onPress={saveName.run} />}
      >
        <TextField
          label="Full name"
          value={name}
          onChangeText={setTypedName}
          onSubmitEditing={() => saveName.run()}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={80}
        />
      </BottomSheet>
    </>
  );
}
