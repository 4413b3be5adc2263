import type { ApiSchemas } from '@/lib/api';
import type { CalendarDate } from '@/lib/dates';
import { putRecord, type RecordChange } from '@/store';

import { type CeuEntry, ceuEntryCollection } from '../schema';
import { isAccreditedIn } from './accreditation';

/** Derived from the course, so that no retake or second phone can add its hours twice. */
export function getCourseEntryId(courseId: string): string {
  return `course-${courseId}`;
}

interface CoursePass {
  course: Pick<
    ApiSchemas['Course'],
    'id' | 'title' | 'ceuHours' | 'category' | 'accreditationNo' | 'accreditedStates'
  >;
  state: string | null;
  existingEntry: CeuEntry | undefined;
  date: CalendarDate;
}

/** Returns the change that records a pass, or null when the course has earned its hours already. */
export function buildCourseEntryChange({
  course,
  state,
  existingEntry,
  date,
}: CoursePass): RecordChange | null {
  if (existingEntry && (isAccreditedIn(existingEntry, state) || !isAccreditedIn(course, state))) {
    return null;
  }
  return putRecord(ceuEntryCollection, {
    id: getCourseEntryId(course.id),
    source: 'app',
    courseId: course.id,
    title: course.title,
    provider: 'Lamella',
    hours: course.ceuHours,
    category: course.category,
    date,
    certificatePhotoUri: null,
    certificateRemoteKey: null,
    accreditationNo: course.accreditationNo,
    accreditedStates: course.accreditedStates,
  });
}
