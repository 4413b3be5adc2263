export { AccountSection } from './components/AccountSection';
export { accountFeature } from './feature';
export { useSession } from './hooks/useSession';
export { restoreSession } from './restoreSession';
export { selectSession } from './session';
