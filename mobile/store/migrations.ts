import { writeAtomically } from './atomicWrite';
import { STORAGE_VERSION, VERSION_KEY, type StorageWrite } from './storageFormat';

/** Reads storage at one version and returns the writes that bring it to the next. */
type Migration = () => Promise<readonly StorageWrite[]>;

/** By source version. Version 0 is a fresh install, which has nothing to convert. */
const MIGRATIONS: Partial<Record<number, Migration>> = { 0: async () => [] };

/** Each step is stored atomically with its version, so an interrupted migration resumes. */
export async function migrateStorage(storedVersion: number): Promise<void> {
  for (let version = storedVersion; version < STORAGE_VERSION; version += 1) {
    const migrate = MIGRATIONS[version];
    if (!migrate) throw new Error(`No storage migration: sourceVersion=${version}`);
    await writeAtomically([...(await migrate()), [VERSION_KEY, String(version + 1)]]);
  }
}
