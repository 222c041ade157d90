import { renderHook } from '@testing-library/react-native';

import { useRequestId } from './use-request-id';

it('gives a retried body the same id', () => {
  const { result, rerender } = renderHook(useRequestId);
  const firstBody = result.current({ note: 'First' });

  rerender(undefined);

  expect(result.current({ note: 'First' })).toEqual(firstBody);
});

it('gives an edited body a new id', () => {
  const addRequestId = renderHook(useRequestId).result.current;

  expect(addRequestId({ note: 'Edited' }).id).not.toBe(addRequestId({ note: 'First' }).id);
});
