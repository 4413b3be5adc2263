import { useRef } from 'react';

interface SheetAction {
  closeThenRun: (action: () => void) => void;
  /** Pass as the sheet's `onClosed`. */
  runPendingAction: () => void;
}

/** Defers an action until a sheet has closed: iOS cannot present a modal over a closing one. */
export function useSheetAction(onClose: () => void): SheetAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun: (action) => {
      pendingAction.current ??= action;
      onClose();
    },
    runPendingAction: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
