import type { CrashReporter } from './crash-reporter';

const mockCrashlytics = { app: 'default' };
const mockGetCrashlytics = jest.fn();
const mockRecordError = jest.fn();
const firebaseHandler = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: mockGetCrashlytics,
  recordError: mockRecordError,
}));

function loadReporter() {
  jest.resetModules();
  return jest.requireActual<{ crashlyticsReporter: CrashReporter }>('./crash-reporter-adapter').crashlyticsReporter;
}

function throwError(): never {
  throw new Error('Firebase is unavailable');
}

beforeEach(() => {
  mockGetCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(firebaseHandler);
    return mockCrashlytics;
  });
});

it('records a redacted error', () => {
  loadReporter().recordError(new TypeError('DOB 01/02/1940'));

  expect(mockRecordError).toHaveBeenCalledWith(mockCrashlytics, new Error('TypeError'));
});

it('redacts an uncaught error before the Firebase handler receives it', () => {
  loadReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('DOB 01/02/1940'), true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

it('does not throw when recording fails', () => {
  mockRecordError.mockImplementationOnce(throwError);

  expect(() => {
    loadReporter().recordError(new Error('failed'));
  }).not.toThrow();
});

it('drops reports when Firebase fails to initialize', () => {
  mockGetCrashlytics.mockImplementation(throwError);

  loadReporter().recordError(new Error('failed'));

  expect(mockRecordError).not.toHaveBeenCalled();
});
