export {
  addIncludingClasses,
  classifyAction,
  classifyActive,
  classifyLabelEntry,
  classifyText,
  isContraindicated,
  normalizeName,
} from './classify';
export { type Product, routineRules, type Treatment } from './ruleData';
