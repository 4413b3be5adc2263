import type { ReactElement } from 'react';

import { ListGroup, Text } from '@/components/ui';

export function DraftNotes({ notes }: { notes: readonly string[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <ListGroup title="Notes on the draft">
      {notes.map((note) => (
        <Text key={note} variant="secondary" color="text" className="py-3">
          {note}
        </Text>
      ))}
    </ListGroup>
  );
}
