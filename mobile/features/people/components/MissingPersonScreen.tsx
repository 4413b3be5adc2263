import type { ReactElement } from 'react';

import { MissingRecordScreen } from './MissingRecordScreen';

export function MissingPersonScreen(): ReactElement {
  return (
    <MissingRecordScreen
      title="This client was deleted"
      message="Their photos, notes and routines went with them."
    />
  );
}
