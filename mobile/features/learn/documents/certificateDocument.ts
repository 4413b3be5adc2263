import { palette } from '@/constants/theme';
import { BRAND_HTML, html, type PdfDocument } from '@/lib/pdf';

import type { Certificate } from '../certificate';

const STYLES = `
  .certificate { overflow: hidden; border: 2px solid ${palette.forestDeep}; border-radius: 24px; text-align: center; break-inside: avoid; }
  .certificate header { margin: 0; padding: 28px 36px; border-radius: 0; }
  .certificate .overline { font-size: 11px; }
  .award { padding: 120px 48px 96px; font-size: 15px; }
  .award h1 { margin: 8px 0 12px; font-size: 36px; }
  .recipient { min-height: 56px; margin: 4px 48px 8px; border-bottom: 1px solid ${palette.sage}; color: ${palette.green}; font-size: 32px; }
  .award .course-intro { margin-top: 48px; }
  .award .panel { margin-top: 56px; padding: 22px; }
  .waves { display: block; width: 100%; height: 120px; }
`;

export function buildCertificateDocument(certificate: Certificate): PdfDocument {
  const { courseTitle, recipientName, licenseNumber, accreditation, facts } = certificate;
  return {
    title: `Certificate: ${courseTitle}`,
    hasHeader: false,
    styles: STYLES,
    body: html`<div class="certificate">
      <header>
        <div class="overline">Certificate of completion</div>
        ${BRAND_HTML}
      </header>
      <div class="award">
        <p class="muted">Awarded to</p>
        <div class="recipient"><b>${recipientName}</b></div>
        ${licenseNumber && html`<p class="muted">License ${licenseNumber}</p>`}
        <p class="muted course-intro">for completing the course and passing its quiz</p>
        <h1>${courseTitle}</h1>
        <p>${accreditation}</p>
        <div class="panel columns">
          ${facts.map(
            ({ label, value }) =>
              html`<div>
                <div class="overline">${label}</div>
                <b>${value}</b>
              </div>`,
          )}
        </div>
      </div>
      <svg class="waves" viewBox="0 0 100 34" preserveAspectRatio="none">
        ${[palette.green, palette.sage, palette.peach].map(
          (color, index) =>
            html`<path d="M0 ${6 + index * 10}c18-8 32-5 48-1s32 5 52-4V34H0z" fill="${color}" />`,
        )}
      </svg>
    </div>`,
  };
}
