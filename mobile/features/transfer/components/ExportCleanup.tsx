import { useEffect } from 'react';

import { useServices } from '@/services';

import { deleteLastExport } from '../exportArchive';

/** Deletes the last export at launch. Android can still be reading it after the share sheet closes. */
export function ExportCleanup(): null {
  const { crashReporter, fileStorage } = useServices();
  useEffect(() => {
    deleteLastExport(fileStorage).catch(crashReporter.recordError);
  }, [crashReporter, fileStorage]);
  return null;
}
