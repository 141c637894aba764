import { act, renderHook } from '@testing-library/react-native';

import { useErrorRelay } from './useErrorRelay';

test('an error from an action is thrown again during the next render', () => {
  const { result } = renderHook(useErrorRelay);
  const runFailingAction = () => {
    result.current(() => {
      throw new Error('engine defect');
    });
  };
  expect(() => act(() => expect(runFailingAction).not.toThrow())).toThrow('engine defect');
});
