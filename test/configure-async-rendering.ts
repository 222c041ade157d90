import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

/** For a test file whose components fetch from the stub API. */
export function configureAsyncRendering(): void {
  configure({ asyncUtilTimeout: 15_000 });
  // A background response can arrive between two steps of a test, or after its last one.
  notifyManager.setNotifyFunction((notify) => {
    act(notify);
  });
}
