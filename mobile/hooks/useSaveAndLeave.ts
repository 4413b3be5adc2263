import { useNavigation } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';

import type { DiscardGuardHandle } from '@/components/ui';

import { useAsyncAction } from './useAsyncAction';
import { SAVE_FAILED_MESSAGE } from './useCommit';

interface SaveAndLeave<Values> {
  save(values: Values): Promise<void>;
  isSaving: boolean;
  /** The `ref` of the form's `DiscardGuard`. */
  guardRef: RefObject<DiscardGuardHandle | null>;
}

/**
 * Submits a form at most once. When `saveValues` resolves to true, the screen is left through
 * `leave`, or by going back; otherwise the form stays open with its values.
 */
export function useSaveAndLeave<Values = void>(
  saveValues: (values: Values) => Promise<boolean>,
  leave?: () => void,
): SaveAndLeave<Values> {
  const navigation = useNavigation();
  const guardRef = useRef<DiscardGuardHandle>(null);
  // The screen still takes taps while it slides away.
  const isSavedRef = useRef(false);

  const { run, isPending } = useAsyncAction(async (values: Values) => {
    if (isSavedRef.current || !(await saveValues(values))) return;
    isSavedRef.current = true;
    guardRef.current?.allowLeaving();
    if (leave) leave();
    else navigation.goBack();
  }, SAVE_FAILED_MESSAGE);

  return { save: run, isSaving: isPending, guardRef };
}
