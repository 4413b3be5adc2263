import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  /** Records a non-fatal error by its type and stack frames. Its message is never sent. */
  recordError(error: unknown): void;
}

/** Copies `error` without its message, which can quote a client's name, a note or a file path. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Non-error value thrown: type=${typeof error}`);
  const redactedError = new Error(error.name);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join('\n');
  return redactedError;
}

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installs a global handler that would upload the message of an uncaught error.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal?: boolean) =>
    handleUncaughtError(redactError(error), isFatal),
  );

  return {
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };
}
