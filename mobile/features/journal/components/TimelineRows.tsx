import type { ReactElement, ReactNode } from 'react';

import { ListRow, Text } from '@/components/ui';
import { type Photo, StoredPhoto } from '@/features/photos';
import { formatCalendarDate, formatTimestamp } from '@/lib/dates';

import type { VisitNote } from '../schema';

interface PhotoRowProps {
  photo: Photo;
  /** Defaults to the photo's month and day. */
  title?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PhotoRow({
  photo,
  title = formatTimestamp(photo.takenAt, 'MMM d'),
  ...rowProps
}: PhotoRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={title}
      leading={
        <StoredPhoto
          photo={photo}
          size="thumbnail"
          label="Photo"
          className="h-[52px] w-[52px] rounded-xl"
        />
      }
    >
      {photo.note !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {photo.note}
        </Text>
      )}
    </ListRow>
  );
}

interface VisitNoteRowProps {
  note: VisitNote;
  onPress: () => void;
}

export function VisitNoteRow({ note, onPress }: VisitNoteRowProps): ReactElement {
  return (
    <ListRow title={formatCalendarDate(note.date, 'EEEE, MMM d')} onPress={onPress}>
      <Text variant="secondary" numberOfLines={6}>
        {note.text}
      </Text>
    </ListRow>
  );
}
