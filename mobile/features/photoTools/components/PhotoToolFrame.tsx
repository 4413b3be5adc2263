import type { ReactElement } from 'react';

import { DiscardGuard } from '@/components/ui';
import { MissingPersonScreen } from '@/features/people';

import type { PhotoTool } from '../hooks/usePhotoTool';

const discardPrompt = {
  title: 'Leave without saving?',
  message: 'This photo and its result aren’t in a journal yet.',
  confirmLabel: 'Discard result',
  cancelLabel: 'Stay here',
};

interface PhotoToolFrameProps {
  tool: PhotoTool;
  hasUnsavedWork: boolean;
  /** The current step. */
  children: ReactElement;
}

/** What stays mounted while a tool moves from step to step. */
export function PhotoToolFrame({
  tool: { personId, person, sheets, guardRef },
  hasUnsavedWork,
  children,
}: PhotoToolFrameProps): ReactElement {
  if (personId !== undefined && !person) return <MissingPersonScreen />;
  return (
    <>
      {children}
      {sheets}
      <DiscardGuard ref={guardRef} isDirty={hasUnsavedWork} prompt={discardPrompt} />
    </>
  );
}
