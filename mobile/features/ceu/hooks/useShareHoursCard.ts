import { useDownloadPhoto } from '@/features/sync';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useSharePdf } from '@/hooks/useSharePdf';
import { getToday } from '@/lib/dates';
import { useServices } from '@/services';

import { buildHoursCard, type CertificateImage } from '../pdf/hoursCard';
import type { CeuSummary } from '../rules/summary';

// Every image is held in memory until the PDF is written, so many certificates print smaller.
const MANY_CERTIFICATES_COUNT = 20;
const IMAGE_MAX_SIDE = { regular: 1400, small: 800 };

export function useShareHoursCard(summary: CeuSummary): AsyncAction<[]> {
  const { fileStorage, imageEditor } = useServices();
  const downloadPhoto = useDownloadPhoto();

  /** Returns null for a photo that is only on the server while that cannot be reached. */
  async function encodePhoto(path: string, maxSide: number): Promise<string | null> {
    if (!(await fileStorage.getUri(path))) await downloadPhoto(path).catch(() => null);
    const uri = await fileStorage.getUri(path);
    if (!uri) return null;
    const image = await imageEditor.resizeImage(uri, maxSide);
    const base64 = await fileStorage.readBase64(image.uri);
    await fileStorage.deleteTemporaryFile(image.uri);
    return base64;
  }

  return useSharePdf(async () => {
    const certificates = summary.countedEntries.flatMap((entry) =>
      entry.certificatePhotoUri ? [{ entry, path: entry.certificatePhotoUri }] : [],
    );
    const maxSide =
      IMAGE_MAX_SIDE[certificates.length > MANY_CERTIFICATES_COUNT ? 'small' : 'regular'];
    const images: CertificateImage[] = [];
    for (const { entry, path } of certificates) {
      images.push({ entry, base64: await encodePhoto(path, maxSide) });
    }
    return buildHoursCard(summary, images, getToday());
  });
}
