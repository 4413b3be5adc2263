import { type Dispatch, type SetStateAction, useState } from 'react';

interface Edits<T> {
  edits: Partial<T>;
  /** The stored value of each edited field at its first edit, for `patchRecord`. */
  initialFields: Partial<T>;
}

function pickEditedFields<T extends object>(source: T, edits: Partial<T>): Partial<T> {
  return Object.fromEntries(
    Object.entries(source).filter(([field]) => field in edits),
  ) as Partial<T>;
}

/** Holds unsaved edits to `stored`, which sync can change while the screen is open. */
export function useEdits<T extends object>(
  stored: T,
  initialEdits: NoInfer<Partial<T>> = {},
): Edits<T> & { setEdits: Dispatch<SetStateAction<Partial<T>>> } {
  const [state, setState] = useState<Edits<T>>({
    edits: initialEdits,
    initialFields: pickEditedFields(stored, initialEdits),
  });

  function setEdits(update: SetStateAction<Partial<T>>): void {
    setState((current) => {
      const edits = typeof update === 'function' ? update(current.edits) : update;
      return {
        edits,
        initialFields: pickEditedFields({ ...stored, ...current.initialFields }, edits),
      };
    });
  }

  return { ...state, setEdits };
}
