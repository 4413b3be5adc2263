import { lightColors, palette } from '@/constants/theme';
import type { Person } from '@/features/people';
import { type CalendarDate, formatCalendarDate } from '@/lib/dates';
import { type Html, html, type PdfDocument } from '@/lib/pdf';
import { formatList } from '@/lib/text';

import type { RoutineWarning } from './rules/checks';
import {
  describeStart,
  describeStep,
  filterByTime,
  timeDetails,
  TIMES_OF_DAY,
} from './rules/steps';
import type { Routine, Step, TimeOfDay } from './schema';

const MAX_PRINTED_ACTIVE_COUNT = 4;
const MAX_PRINTED_WARNING_COUNT = 4;
const FONT_SIZES_PX = [13, 12, 11, 10, 9, 8, 7, 6];
const MIN_FONT_SIZE_PX = 5;
// The space for text on a US Letter page, and upper estimates for Poppins.
const COLUMN_WIDTH_PX = 280;
const PANEL_WIDTH_PX = 640;
const AVAILABLE_HEIGHT_PX = 660;
const CHARACTER_WIDTH_EM = 0.58;
const LINE_HEIGHT_EM = 1.4;
const STEP_PADDING_EM = 0.6;

const GENERAL_ADVICE =
  'Patch test each new product, and add one at a time. For burning, swelling or a rash, see a medical professional. This plan is not a medical diagnosis, treatment or healthcare advice.';

const STYLES = `
  .plan { line-height: ${LINE_HEIGHT_EM}; }
  .plan .columns { gap: 28px; }
  .plan h2 { margin: 4px 0 0; padding-bottom: 6px; border-bottom: 2px solid ${palette.sage}; font-size: 17px; }
  .step { display: flex; gap: 0.8em; padding: ${STEP_PADDING_EM}em 0; border-bottom: 1px solid ${palette.sand}; }
  .number { flex: none; width: 2em; height: 2em; border-radius: 1em; background: ${lightColors.primaryTint}; line-height: 2em; text-align: center; }
  .number, .schedule { color: ${lightColors.primaryText}; }
  .plan .panel { margin-top: 18px; }
  .plan .panel p { margin: 0.3em 0; }
`;

export interface HomeCarePlan {
  routine: Routine;
  person: Person;
  /** Empty when the user has not entered a name. */
  authorName: string;
  warnings: readonly RoutineWarning[];
  today: CalendarDate;
}

interface Remark {
  heading: string;
  text: string;
}

function describeSchedule(step: Step, today: CalendarDate): string {
  return [describeStep(step), describeStart(step, today)].filter(Boolean).join(' · ');
}

function listDetails({ actives, instructions }: Step): string[] {
  const names = actives.slice(0, MAX_PRINTED_ACTIVE_COUNT);
  return [names.length > 0 ? `With ${formatList(names)}` : '', instructions].filter(Boolean);
}

function listRemarks({ person, warnings }: HomeCarePlan): Remark[] {
  const remarks = warnings
    .slice(0, MAX_PRINTED_WARNING_COUNT)
    .map(({ title, message }) => ({ heading: `${title}.`, text: message }));
  if (warnings.length > remarks.length) {
    remarks.push({
      heading: 'More to review.',
      text: `Lamella lists ${warnings.length} warnings for this routine.`,
    });
  }
  if (person.sensitivities?.length) {
    remarks.push({ heading: 'Check labels for:', text: `${formatList(person.sensitivities)}.` });
  }
  return [...remarks, { heading: 'Go gently.', text: GENERAL_ADVICE }];
}

function estimateHeightPx(
  paragraphs: readonly string[],
  widthPx: number,
  fontSizePx: number,
): number {
  const lineLength = widthPx / (fontSizePx * CHARACTER_WIDTH_EM);
  const lineCount = paragraphs.reduce((sum, text) => sum + Math.ceil(text.length / lineLength), 0);
  return lineCount * LINE_HEIGHT_EM * fontSizePx;
}

/** Returns the largest size at which the plan fits one page. The PDF renderer runs no script. */
function chooseFontSizePx({ routine, today }: HomeCarePlan, remarks: readonly Remark[]): number {
  const remarkTexts = remarks.map(({ heading, text }) => `${heading} ${text}`);
  const isFitting = (fontSizePx: number): boolean =>
    TIMES_OF_DAY.every((time) => {
      const steps = filterByTime(routine.steps, time);
      const texts = steps.flatMap((step) => [
        step.product,
        describeSchedule(step, today),
        ...listDetails(step),
      ]);
      const heightPx =
        steps.length * 2 * STEP_PADDING_EM * fontSizePx +
        estimateHeightPx(texts, COLUMN_WIDTH_PX, fontSizePx) +
        estimateHeightPx(remarkTexts, PANEL_WIDTH_PX, fontSizePx);
      return heightPx <= AVAILABLE_HEIGHT_PX;
    });
  return FONT_SIZES_PX.find(isFitting) ?? MIN_FONT_SIZE_PX;
}

function renderColumn({ routine, today }: HomeCarePlan, time: TimeOfDay): Html {
  const steps = filterByTime(routine.steps, time).map(
    (step, index) =>
      html`<div class="step">
        <b class="number">${index + 1}</b>
        <div>
          <b>${step.product}</b>
          <div class="schedule">${describeSchedule(step, today)}</div>
          ${listDetails(step).map((detail) => html`<div>${detail}</div>`)}
        </div>
      </div>`,
  );
  return html`<section>
    <h2>${timeDetails[time].label}</h2>
    ${steps.length > 0 ? steps : html`<p class="muted">No steps.</p>`}
  </section>`;
}

export function buildHomeCareDocument(plan: HomeCarePlan): PdfDocument {
  const { routine, person, authorName, today } = plan;
  const remarks = listRemarks(plan);
  const credits = person.isMe ? [] : [`For ${person.name}`, authorName && `From ${authorName}`];
  return {
    title: routine.name,
    overline: 'Home care',
    subtitle: [...credits, formatCalendarDate(today)].filter(Boolean).join(' · '),
    styles: STYLES,
    body: html`<div class="plan" style="font-size: ${chooseFontSizePx(plan, remarks)}px">
      <div class="columns">${TIMES_OF_DAY.map((time) => renderColumn(plan, time))}</div>
      <div class="panel">
        ${remarks.map(({ heading, text }) => html`<p><b>${heading}</b> ${text}</p>`)}
      </div>
    </div>`,
  };
}
