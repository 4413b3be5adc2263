import { lightColors, palette } from '@/constants/theme';

import { Html, html } from './html';

export interface PdfDocument {
  /** The heading, the file's name and the share sheet's title. */
  title: string;
  /** A line above the heading. */
  overline?: string;
  subtitle?: string;
  /** Set to false when `body` draws its own heading. */
  hasHeader?: boolean;
  body: Html;
  /** CSS added to the shared rules. It must not contain user content. */
  styles?: string;
}

const MAX_FILE_NAME_LENGTH = 60;

const SHARED_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${palette.ink}; font: 12px/1.5 Poppins-Regular, sans-serif; overflow-wrap: anywhere; }
  h1, h2, h3, b, strong, th { font-family: Poppins-SemiBold, sans-serif; font-weight: normal; }
  h1 { margin: 0; font-size: 26px; line-height: 1.25; letter-spacing: -0.03em; }
  h2 { margin: 20px 0 8px; font-size: 15px; break-after: avoid; }
  h3 { margin: 14px 0 4px; font-size: 13px; break-after: avoid; }
  p { margin: 4px 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${palette.sand}; text-align: left; vertical-align: top; }
  th, .overline { color: ${lightColors.textSubtle}; font: 9px/1.6 Poppins-SemiBold, sans-serif; letter-spacing: 0.08em; text-transform: uppercase; overflow-wrap: normal; }
  .muted { color: ${lightColors.textMuted}; }
  .numeric { text-align: right; white-space: nowrap; }
  .panel { margin-top: 12px; padding: 12px 16px; border-radius: 12px; background: ${palette.cream}; break-inside: avoid; }
  .columns { display: flex; gap: 16px; }
  .columns > * { flex: 1; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 24px; margin-bottom: 16px; padding: 20px 24px; border-radius: 16px; background: ${palette.forestDeep}; color: ${palette.cream}; }
  header .overline, header .muted { color: ${palette.mist}; }
  .brand { display: flex; flex: none; align-items: center; gap: 8px; font-size: 16px; }
  footer { margin-top: 16px; color: ${lightColors.textSubtle}; font-size: 10px; text-align: center; break-before: avoid; }
`;

/** The mark and the name, for a dark background. */
export const BRAND_HTML = html`<div class="brand">
  <svg
    width="30"
    height="30"
    viewBox="0 0 48 48"
    fill="none"
    stroke-width="6"
    stroke-linecap="round"
  >
    ${[palette.gold, palette.sage, palette.cream].map(
      (color, index) => html`<path d="M5 ${12 + index * 12}q9.5-8 19 0t19 0" stroke="${color}" />`,
    )}
  </svg>
  <b>Lamella</b>
</div>`;

function renderHeader({ title, overline, subtitle }: PdfDocument): Html {
  return html`<header>
    <div>
      <div class="overline">${overline}</div>
      <h1>${title}</h1>
      <div class="muted">${subtitle}</div>
    </div>
    ${BRAND_HTML}
  </header>`;
}

export function renderPdfDocument(document: PdfDocument): string {
  const { title, hasHeader = true, body, styles = '' } = document;
  const styleElement = new Html(`<style>${SHARED_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${hasHeader && renderHeader(document)} ${body}
        <footer>For cosmetic and educational use only.</footer>
      </body>
    </html>`.markup;
}

/** Keeps only letters and digits, so that a user's title cannot form a path. */
export function buildPdfFileName(title: string): string {
  const words =
    title
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[a-z\d]+/gi) ?? [];
  return `${['Lamella', ...words].join('-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}
