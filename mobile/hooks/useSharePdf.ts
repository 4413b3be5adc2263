import { buildPdfFileName, type PdfDocument, renderPdfDocument } from '@/lib/pdf';
import { useServices } from '@/services';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';

/** Returns an action that renders the document to a PDF and opens the share sheet. */
export function useSharePdf(
  buildDocument: () => PdfDocument | Promise<PdfDocument>,
): AsyncAction<[]> {
  const { printer, sharing } = useServices();

  return useAsyncAction(async () => {
    const document = await buildDocument();
    const fileName = buildPdfFileName(document.title);
    const uri = await printer.createPdf(renderPdfDocument(document), fileName);
    await sharing.shareFile({ uri, type: 'pdf', title: document.title });
  }, 'The PDF couldn’t be made. Free up some space and try again.');
}
