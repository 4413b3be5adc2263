import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { stateNames } from '@/constants/states';
import {
  ceuEntryCollection,
  formatCourseHours,
  getCategoryLabel,
  getCourseEntryId,
  isAccreditedIn,
} from '@/features/ceu';
import type { Course } from '@/features/content';
import { useRecord } from '@/store';

import { useLearner } from '../hooks/useLearner';

/** Says whether a pass earns CEU hours or study hours. The Personal path has no such notice. */
export function AccreditationNotice({ course }: { course: Course }): ReactElement | null {
  const { state } = useLearner();
  const entry = useRecord(ceuEntryCollection, getCourseEntryId(course.id));
  if (!state) return null;

  const countedEntry = entry && isAccreditedIn(entry, state) ? entry : undefined;
  if (!countedEntry && !isAccreditedIn(course, state)) {
    return (
      <Notice
        tone="warning"
        icon="information-circle-outline"
        title={`Not accredited in ${stateNames[state]}`}
        message={`A pass records ${formatCourseHours(course.ceuHours, false)}. Study hours don’t count toward license renewal.`}
      />
    );
  }

  const { accreditationNo, category } = countedEntry ?? course;
  const hoursText = formatCourseHours(countedEntry?.hours ?? course.ceuHours, true);
  const outcome = countedEntry
    ? `You earned ${hoursText}.`
    : `Pass the quiz ${entry ? 'again ' : ''}to earn ${hoursText}.`;
  return (
    <Notice
      icon="ribbon-outline"
      title={`Accredited in ${stateNames[state]} · No. ${accreditationNo}`}
      message={`${outcome}\nCategory: ${getCategoryLabel(category)}`}
    />
  );
}
