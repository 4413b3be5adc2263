import { useState } from 'react';

import { useCommit } from '@/hooks/useCommit';
import { putRecord, useRecord } from '@/store';

import { MAX_LABEL_TEXT_LENGTH } from '../labelText';
import { LABEL_DRAFT_ID, labelDraftCollection } from '../schema';

/** Like `useState`, for text that survives leaving the scanner, as in a shop with no signal. */
export function useLabelDraft(): [string, (text: string) => void] {
  const commit = useCommit();
  const draft = useRecord(labelDraftCollection, LABEL_DRAFT_ID);
  // A text input needs its value synchronously, and a commit is asynchronous.
  const [text, setText] = useState(draft?.text ?? '');

  // Saving the scan deletes the draft while the scanner is still mounted below the result.
  const [previousDraft, setPreviousDraft] = useState(draft);
  if (draft !== previousDraft) {
    setPreviousDraft(draft);
    if (!draft) setText('');
  }

  function updateText(nextText: string): void {
    setText(nextText);
    if (nextText.length > MAX_LABEL_TEXT_LENGTH) return;
    void commit(putRecord(labelDraftCollection, { id: LABEL_DRAFT_ID, text: nextText }));
  }

  return [text, updateText];
}
