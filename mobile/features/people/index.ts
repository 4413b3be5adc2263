export { ContraindicationsField } from './components/ContraindicationsField';
export { MissingPersonScreen } from './components/MissingPersonScreen';
export { MissingRecordScreen } from './components/MissingRecordScreen';
export { PersonPicker } from './components/PersonPicker';
export { PersonSheet } from './components/PersonSheet';
export { PhotoConsentSheet } from './components/PhotoConsentSheet';
export { SensitivitiesField } from './components/SensitivitiesField';
export { SkinProfileFields } from './components/SkinProfileFields';
export { peopleFeature } from './feature';
export { useClients, usePerson } from './hooks';
export {
  formatPossessive,
  getFirstName,
  getPersonParent,
  patchSkinProfile,
  type Person,
  pickSkinProfile,
} from './person';
export { type Client, clientCollection } from './schema';
