import { act, renderHook } from '@testing-library/react-native';

import { useEdits } from './useEdits';

test('initialFields holds the value that was stored at the first edit of a field', async () => {
  const { result, rerender } = await renderHook((name: string) => useEdits({ name, notes: '' }), {
    initialProps: 'At mount',
  });
  await rerender('At first edit');
  await act(() => result.current.setEdits({ name: 'A' }));
  await rerender('At second edit');
  await act(() => result.current.setEdits({ name: 'AB' }));
  expect(result.current.initialFields).toEqual({ name: 'At first edit' });
});
