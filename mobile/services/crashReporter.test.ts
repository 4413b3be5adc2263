import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function reportError(error: unknown) {
  createCrashlyticsReporter().recordError(error);
  const [, recordedError] = jest.mocked(recordError).mock.lastCall!;
  return `${recordedError.message}\n${recordedError.stack}`;
}

describe('Crashlytics reporter', () => {
  it('keeps the type of an error', () => {
    expect(reportError(new RangeError('Maya'))).toContain('RangeError');
  });

  it('keeps the stack frames', () => {
    expect(reportError(new Error('Maya'))).toContain('crashReporter.test.ts');
  });

  it.each([new Error('Maya'), new Error('Note:\n    at Maya’s home'), 'Maya', { name: 'Maya' }])(
    'sends no user content from %p',
    (error) => {
      expect(reportError(error)).not.toContain('Maya');
    },
  );

  it('removes the message of an uncaught error before the library handles it', () => {
    const libraryHandler = jest.fn();
    ErrorUtils.setGlobalHandler(libraryHandler);
    createCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(new TypeError('Maya'), true);

    expect(libraryHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });
});
