export { BRAND_HTML, buildPdfFileName, type PdfDocument, renderPdfDocument } from './document';
export { Html, html } from './html';
