import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/features/people';

export function MissingPhotoScreen(): ReactElement {
  return (
    <MissingRecordScreen title="This photo was deleted" message="It’s no longer in the journal." />
  );
}
