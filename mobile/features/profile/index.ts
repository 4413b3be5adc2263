export { PathOptions } from './components/PathOptions';
export { profileFeature } from './feature';
export { useHasProfile, useProfile } from './hooks';
export {
  type CareerStage,
  careerStageLabels,
  DEFAULT_PROFILE,
  EMPTY_SKIN_PROFILE,
  ME_ID,
  type Profile,
  profileCollection,
  type SkinProfile,
  skinProfileSchema,
} from './schema';
