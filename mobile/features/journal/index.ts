export { RecentClients } from './components/RecentClients';
export { journalFeature } from './feature';
export type { VisitNote } from './schema';
export { JournalScreen } from './screens/JournalScreen';
