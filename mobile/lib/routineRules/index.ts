export {
  addIncludingClasses,
  classifyAction,
  classifyActive,
  classifyLabelEntry,
  classifyText,
  isContraindicated,
  normalizeName,
} from './classify';
export { type BasicProduct, routineRules } from './ruleData';
