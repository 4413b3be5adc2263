import { palette } from '@/constants/theme';
import { type CalendarDate, formatCalendarDate } from '@/lib/dates';
import { type Html, html, type PdfDocument } from '@/lib/pdf';

import { getCategoryLabel } from '../categories';
import { type CategoryProgress, sumHours } from '../rules/progress';
import type { CeuSummary } from '../rules/summary';
import {
  formatGapCaveat,
  formatHours,
  formatLicenseType,
  formatSource,
  formatSummaryPeriod,
  getHeadline,
} from '../rules/wording';
import type { CeuEntry } from '../schema';

export interface CertificateImage {
  entry: CeuEntry;
  /** JPEG data, or null when the photo is not on this phone. */
  base64: string | null;
}

const STYLES = `
  .field b { display: block; min-height: 24px; border-bottom: 1px solid ${palette.sand}; font-size: 14px; }
  .progress { align-items: center; gap: 32px; margin-top: 20px; padding: 16px 24px; }
  .total { font-size: 40px; line-height: 1.2; letter-spacing: -0.03em; }
  .category { display: flex; justify-content: space-between; gap: 12px; margin-top: 6px; }
  .track { height: 6px; border-radius: 3px; background: ${palette.mint}; overflow: hidden; }
  .track div { height: 100%; border-radius: 3px; background: ${palette.green}; }
  td.date { width: 96px; white-space: nowrap; }
  td.topic { width: 190px; }
  .certificate { break-inside: avoid; }
  .certificate:first-of-type { break-before: page; }
  .certificate img { display: block; max-width: 100%; max-height: 380px; margin-top: 8px; border: 1px solid ${palette.sand}; border-radius: 8px; }
`;

function renderField(label: string, value: string | null): Html {
  return html`<div class="field"><span class="overline">${label}</span><b>${value}</b></div>`;
}

function renderCategory({ label, earnedHours, requiredHours }: CategoryProgress): Html {
  const hasMinimum = requiredHours > 0;
  return html`<div class="category">
      <span>${label}</span>
      <span class="muted numeric">${earnedHours}${hasMinimum && ` of ${requiredHours}`} h</span>
    </div>
    ${hasMinimum && html`<div class="track"><div style="width: ${(earnedHours / requiredHours) * 100}%"></div></div>`}`;
}

function renderProgress(summary: CeuSummary): Html {
  const hoursRequired = summary.requirement?.hoursRequired;
  return html`<div class="panel columns progress">
    <div>
      <b class="total">${summary.earnedHours}</b>
      <span class="muted"
        >${hoursRequired ? `of ${formatHours(hoursRequired)}` : 'hours logged'}</span
      >
      <p><b>${getHeadline(summary)}</b><br />${formatGapCaveat(summary)}</p>
    </div>
    <div>${summary.categories.map(renderCategory)}</div>
  </div>`;
}

function renderEntryRow(entry: CeuEntry): Html {
  return html`<tr>
    <td class="date">${formatCalendarDate(entry.date)}</td>
    <td>
      <b>${entry.title}</b>
      <div class="muted">
        ${entry.provider}${entry.accreditationNo && ` · No. ${entry.accreditationNo}`}
      </div>
    </td>
    <td class="topic">${getCategoryLabel(entry.category)}</td>
    <td class="numeric">${entry.hours}</td>
  </tr>`;
}

function renderEntryTable(entries: readonly CeuEntry[]): Html {
  if (entries.length === 0) return html`<p class="muted">No hours yet.</p>`;
  return html`<table>
    <thead>
      <tr>
        <th>Date</th>
        <th>Course and provider</th>
        <th>Category</th>
        <th class="numeric">Hours</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map(renderEntryRow)}
      <tr>
        <td colspan="3"><b>Total</b></td>
        <td class="numeric"><b>${sumHours(entries)}</b></td>
      </tr>
    </tbody>
  </table>`;
}

function renderRule({ stateRule, isOwnRequirement, needsConfirmation }: CeuSummary): Html {
  return html`<div class="panel muted">
    ${
      stateRule &&
      html`<p><b>${stateRule.board}</b></p>
        <p>${stateRule.note} ${stateRule.verificationNote} Source: ${formatSource(stateRule)}.</p>`
    }
    <p>
      ${isOwnRequirement && 'The license holder entered the required hours.'}
      ${stateRule && needsConfirmation && 'The rule describes the basic esthetician license.'}
      Outside courses are self-reported. Confirm with your board.
    </p>
  </div>`;
}

function renderCertificate({ entry, base64 }: CertificateImage): Html {
  return html`<section class="certificate">
    <h2>Certificate: ${entry.title}</h2>
    <div class="muted">
      ${entry.provider} · ${formatCalendarDate(entry.date)} · ${formatHours(entry.hours)}
    </div>
    ${
      base64 === null
        ? html`<p class="panel">
            This photo is not on this phone yet. Connect and print again to include it.
          </p>`
        : html`<img alt="Certificate photo" src="data:image/jpeg;base64,${base64}" />`
    }
  </section>`;
}

export function buildHoursCard(
  summary: CeuSummary,
  certificates: readonly CertificateImage[],
  today: CalendarDate,
): PdfDocument {
  const { profile, countedEntries, studyEntries } = summary;
  return {
    title: 'Continuing education hours',
    overline: formatLicenseType(profile),
    subtitle: formatSummaryPeriod(summary),
    styles: STYLES,
    body: html`<div class="columns">
        ${renderField('Name', profile.name)} ${renderField('License number', profile.licenseNumber)}
        ${renderField('License expires', profile.licenseExpiry && formatCalendarDate(profile.licenseExpiry))}
        ${renderField('Printed', formatCalendarDate(today))}
      </div>
      ${renderProgress(summary)}
      <h2>CEU hours</h2>
      ${renderEntryTable(countedEntries)}
      ${
        studyEntries.length > 0 &&
        html`<h2>Study hours · Not accredited for license renewal</h2>
          ${renderEntryTable(studyEntries.map((entry) => ({ ...entry, accreditationNo: null })))}`
      }
      ${renderRule(summary)} ${certificates.map(renderCertificate)}`,
  };
}
