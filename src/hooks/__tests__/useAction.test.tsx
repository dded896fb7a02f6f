import { act, renderHook } from '@testing-library/react-native';

import { useAction } from '../useAction';

jest.mock('../useShowError', () => ({ useShowError: () => jest.fn() }));

describe('useAction', () => {
  it('runs again after the action has thrown synchronously', async () => {
    const action = jest.fn(() => {
      throw new Error('failure');
    });
    const [runAction] = renderHook(() => useAction(action)).result.current;

    await act(runAction);
    await act(runAction);

    expect(action).toHaveBeenCalledTimes(2);
  });
});
