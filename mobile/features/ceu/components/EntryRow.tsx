import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useProfile } from '@/features/profile';
import { formatCalendarDate } from '@/lib/dates';

import { isStudyEntry } from '../rules/accreditation';
import type { CeuEntry } from '../schema';

export function EntryRow({ entry }: { entry: CeuEntry }): ReactElement {
  const navigation = useNavigation();
  const { state } = useProfile();
  const date = formatCalendarDate(entry.date);
  const rowProps = { title: entry.title, value: `${entry.hours} h` };

  if (entry.source === 'external') {
    return (
      <ListRow
        {...rowProps}
        subtitle={`${date} · ${entry.provider}`}
        icon={entry.certificatePhotoUri ? 'document-attach-outline' : 'document-text-outline'}
        tone="info"
        onPress={() => navigation.navigate('CeuEntry', { entryId: entry.id })}
      />
    );
  }
  const isStudy = isStudyEntry(entry, state);
  return (
    <ListRow
      {...rowProps}
      subtitle={`${date} · ${isStudy ? 'Not accredited' : `No. ${entry.accreditationNo}`}`}
      icon={isStudy ? 'book-outline' : 'ribbon-outline'}
      tone={isStudy ? 'neutral' : 'primary'}
      onPress={() => navigation.navigate('Certificate', { entryId: entry.id })}
    />
  );
}

interface EntryGroupProps {
  title: string;
  entries: readonly CeuEntry[];
}

export function EntryGroup({ title, entries }: EntryGroupProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <ListGroup title={title}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </ListGroup>
  );
}
