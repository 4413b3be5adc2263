import { buildCourseEntry } from '@/test/builders/ceu';
import { buildCourse } from '@/test/builders/content';

import { buildCourseEntryChange } from './courseEntry';

const course = buildCourse({ id: 'sanitation', accreditationNo: 'A-1', accreditedStates: ['TX'] });
const pass = { course, state: 'TX', existingEntry: undefined, date: '2027-01-09' };
const studyEntry = buildCourseEntry({ accreditationNo: null, accreditedStates: [] });

describe('buildCourseEntryChange', () => {
  it('records the accreditation as it stands at the pass', () => {
    expect(buildCourseEntryChange(pass)).toMatchObject({
      record: { id: 'course-sanitation', accreditationNo: 'A-1', accreditedStates: ['TX'] },
    });
  });

  it('adds nothing for a second pass', () => {
    expect(buildCourseEntryChange({ ...pass, existingEntry: buildCourseEntry() })).toBeNull();
  });

  it('replaces study hours once the course is accredited in the state', () => {
    expect(buildCourseEntryChange({ ...pass, existingEntry: studyEntry })).toMatchObject({
      record: { id: studyEntry.id, date: '2027-01-09' },
    });
  });

  it('keeps study hours while the course is not accredited in the state', () => {
    expect(buildCourseEntryChange({ ...pass, state: 'FL', existingEntry: studyEntry })).toBeNull();
  });
});
