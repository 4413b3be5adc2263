import type { ReactElement } from 'react';

import { type Action, Notice } from '@/components/ui';

const warningMessages: Record<string, string> = {
  blurry: 'The photo is blurry; hold still and tap to focus.',
  underexposed: 'The light is low; face a window.',
  overexposed: 'The light is harsh; avoid flash and direct sun.',
  small_face: 'The face is small; move closer.',
  non_frontal_pose: 'The head is turned; look straight at the lens.',
};

interface QualityNoticeProps {
  warnings: readonly string[];
  action?: Action;
}

export function QualityNotice({ warnings, action }: QualityNoticeProps): ReactElement {
  const messages = warnings.flatMap((warning) => warningMessages[warning] ?? []);
  return (
    <Notice
      tone="warning"
      title="These scores are less certain"
      message={[...messages, 'This result doesn’t count toward progress.'].join(' ')}
      action={action}
    />
  );
}
