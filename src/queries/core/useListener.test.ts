import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import type { Observer } from '@/api/firestore';
import { useIsOffline } from './connectivity';
import { useListener } from './useListener';

function renderListener() {
  const observers: Observer<string>[] = [];
  const unsubscribe = jest.fn();
  const hook = renderHook(() => {
    useListener<string>({
      key: ['test'],
      isEnabled: true,
      listen: (observer) => (observers.push(observer), unsubscribe),
      onValue: jest.fn(),
    });
    return useIsOffline();
  });
  return { ...hook, observers, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});

it('counts as offline from a failure until the next value', () => {
  const { result, observers } = renderListener();
  act(() => observers[0]!.onError());
  expect(result.current).toBe(true);
  act(() => jest.advanceTimersByTime(1000));
  act(() => observers[1]!.onValue('value'));
  expect(result.current).toBe(false);
});

it('doubles the delay before the second resubscription', () => {
  const { observers } = renderListener();
  act(() => observers[0]!.onError());
  act(() => jest.advanceTimersByTime(1000));
  act(() => observers[1]!.onError());
  act(() => jest.advanceTimersByTime(1999));
  expect(observers).toHaveLength(2);
  act(() => jest.advanceTimersByTime(1));
  expect(observers).toHaveLength(3);
});

it('stops with its component', () => {
  const { unmount, unsubscribe } = renderListener();
  unmount();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
