import {act, renderHook} from '@testing-library/react-native';
import {useNow} from '../../src/hooks/useNow';

afterEach(() => jest.useRealTimers());

test('updates when the next minute begins', () => {
  jest.useFakeTimers({now: Date.parse('2027-06-11T20:59:45Z')});
  const {result} = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(15000));

  expect(result.current).toBe(Date.parse('2027-06-11T21:00:00Z'));
});
