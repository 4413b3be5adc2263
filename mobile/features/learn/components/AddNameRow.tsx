import { type ReactElement, useState } from 'react';

import { BottomSheet, Button, ListGroup, ListRow, TextField } from '@/components/ui';
import { ME_ID, profileCollection, useProfile } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { patchRecord } from '@/store';

/** Asks for the name that certificates and progress cards print, until the profile has one. */
export function AddNameRow(): ReactElement {
  const commit = useCommit();
  const hasName = useProfile().name !== '';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [name, setName] = useState('');

  function saveName(): void {
    setIsSheetVisible(false);
    void commit(patchRecord(profileCollection, ME_ID, { name: name.trim() }));
  }

  return (
    <>
      {!hasName && (
        <ListGroup>
          <ListRow
            icon="person-outline"
            tone="warning"
            title="Add your name"
            subtitle="For certificates and cards"
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <BottomSheet
        title="What name should we print?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Save name" isDisabled={name.trim() === ''} onPress={saveName} />}
      >
        <TextField
          label="Full name"
          value={name}
          onChangeText={setName}
          onSubmitEditing={saveName}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={80}
        />
      </BottomSheet>
    </>
  );
}
