import { palette } from '@/constants/theme';
import { type CalendarDate, formatCalendarDate } from '@/lib/dates';
import { type Html, html, type PdfDocument } from '@/lib/pdf';

import { PASSING_SCORE } from '../quiz';

interface CourseReport {
  title: string;
  lessons: { title: string; isCompleted: boolean }[];
  quizScore: number | null;
}

interface ProgressCard {
  learnerName: string;
  date: CalendarDate;
  courses: CourseReport[];
  /** Set when an instructor filled in the card for a student. */
  instructor?: { name: string; note: string };
}

const STYLES = `
  .course-title { display: flex; justify-content: space-between; gap: 16px; font-size: 14px; }
  .bar { height: 6px; margin: 8px 0; border-radius: 3px; background: ${palette.sand}; }
  .bar div { height: 100%; border-radius: 3px; background: ${palette.green}; }
  .lesson { display: flex; justify-content: space-between; gap: 16px; padding: 1px 0; }
  .lesson b { color: ${palette.green}; }
  .note { white-space: pre-wrap; }
  .signature { width: 50%; margin-top: 56px; padding-top: 4px; border-top: 1px solid ${palette.sage}; }
`;

function describeQuizScore(score: number | null): string {
  if (score === null) return 'Quiz not taken';
  return `Quiz ${score}%, ${score >= PASSING_SCORE ? 'passed' : 'not passed yet'}`;
}

function renderCourse({ title, lessons, quizScore }: CourseReport): Html {
  const completedCount = lessons.filter(({ isCompleted }) => isCompleted).length;
  return html`<div class="panel">
    <div class="course-title">
      <b>${title}</b><span class="numeric">${describeQuizScore(quizScore)}</span>
    </div>
    <div class="muted">${completedCount} of ${lessons.length} lessons completed</div>
    <div class="bar"><div style="width: ${(completedCount / lessons.length) * 100}%"></div></div>
    ${
      completedCount > 0 &&
      lessons.map(
        (lesson, index) =>
          html`<div class="lesson">
            <span>${index + 1}. ${lesson.title}</span>
            ${lesson.isCompleted ? html`<b>Completed</b>` : html`<span class="muted">To do</span>`}
          </div>`,
      )
    }
  </div>`;
}

export function buildProgressCardDocument({
  learnerName,
  date,
  courses,
  instructor,
}: ProgressCard): PdfDocument {
  return {
    title: 'Course progress card',
    overline: formatCalendarDate(date),
    subtitle: learnerName,
    styles: STYLES,
    body: html`${courses.map(renderCourse)}
      ${
        instructor?.note &&
        html`<h2>Instructor’s note</h2>
          <p class="note">${instructor.note}</p>`
      }
      ${instructor && html`<div class="signature">Filled in by ${instructor.name || 'the instructor'}</div>`}
      <p class="muted"><br />A record of study. It is not a certificate or proof of hours.</p>`,
  };
}
