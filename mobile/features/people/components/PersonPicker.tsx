import { type ReactElement, useState } from 'react';

import { Icon, ListGroup, ListRow } from '@/components/ui';
import { useProfile } from '@/features/profile';

import { usePerson } from '../hooks';
import { PersonAvatar } from './PersonAvatar';
import { PersonSheet } from './PersonSheet';

interface PersonPickerProps {
  /** A question such as "Whose photo is it?". */
  label: string;
  personId: string | undefined;
  onChange: (personId: string) => void;
}

/** Draws nothing on the Personal path, where everything is for "Me". */
export function PersonPicker({
  label,
  personId,
  onChange,
}: PersonPickerProps): ReactElement | null {
  const { path } = useProfile();
  const person = usePerson(personId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (path === 'personal') return null;

  return (
    <>
      <ListGroup>
        <ListRow
          title={person?.name ?? label}
          subtitle={person ? label : 'Choose yourself or a client'}
          leading={<PersonAvatar person={person} />}
          trailing={<Icon name="chevron-down" size={18} color="textSubtle" />}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <PersonSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={onChange}
      />
    </>
  );
}
