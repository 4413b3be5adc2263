import { importPhotoFile } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { pickChangedFields } from '@/lib/changedFields';
import { createId } from '@/lib/ids';
import { useServices } from '@/services';
import { patchRecord, putRecord, useRecord } from '@/store';

import type { Certificate } from '../components/CertificateField';
import type { EntryFormValues } from '../rules/forms';
import { type CeuEntry, ceuEntryCollection } from '../schema';

type SaveEntry = (values: EntryFormValues, certificate: Certificate) => Promise<boolean>;

/** `initialEntry` is the entry as the form opened it, or undefined for a new one. */
export function useSaveEntry(initialEntry: CeuEntry | undefined): SaveEntry {
  const services = useServices();
  const commit = useCommit();
  // An entry that another phone has deleted meanwhile is saved as a new one.
  const storedEntry = useRecord(ceuEntryCollection, initialEntry?.id);

  async function storeCertificate(certificate: Certificate): Promise<string | null> {
    if (certificate.status === 'picked') return importPhotoFile(services, certificate.uri);
    return certificate.status === 'stored' && storedEntry ? certificate.uri : null;
  }

  return async (values, certificate) => {
    const fields = { ...values, certificatePhotoUri: await storeCertificate(certificate) };
    if (initialEntry && storedEntry) {
      return commit(
        patchRecord(ceuEntryCollection, initialEntry.id, pickChangedFields(initialEntry, fields)),
      );
    }
    return commit(
      putRecord(ceuEntryCollection, {
        ...fields,
        id: createId(),
        source: 'external',
        courseId: null,
        certificateRemoteKey: null,
        accreditationNo: null,
        accreditedStates: [],
      }),
    );
  };
}
