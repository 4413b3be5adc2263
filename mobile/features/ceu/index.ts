export { getCategoryLabel } from './categories';
export { CeuSummaryCard } from './components/CeuSummaryCard';
export { ceuFeature } from './feature';
export { isAccreditedIn } from './rules/accreditation';
export { buildCourseEntryChange, getCourseEntryId } from './rules/courseEntry';
export { formatCourseHours } from './rules/wording';
export { type CeuEntry, ceuEntryCollection } from './schema';
