/** The parts of the screens that a browser cannot show, against React Native's mocks. */
import { act, render, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';

import { Announcer } from '@/components/Announcer';
import { useTapDelay } from '@/components/checks/useTapDelay';
import { useBackOverride } from '@/hooks/useBackOverride';

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test.each(['android', 'ios'])('%s speaks each new message once', (system) => {
  jest.replaceProperty(Platform, 'OS', system);
  const { rerender, toJSON } = render(createElement(Announcer, { message: '' }));
  for (const message of ['Right', 'Right', '', 'Wrong']) {
    rerender(createElement(Announcer, { message }));
  }
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Right'], ['Wrong']]);
  expect(toJSON()).toBeNull();
});

test('Android’s Back is taken while it is overridden, and given back afterwards', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => [...listeners].some((listener) => listener());
  const handler = jest.fn();
  const { rerender } = renderHook((active) => useBackOverride(active, handler), {
    initialProps: true,
  });
  expect(pressBack()).toBe(true);
  rerender(false);
  expect(pressBack()).toBe(false);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('Tap does not get ready behind the ring screen, and waits again on coming back', () => {
  const moveTo = (state) =>
    act(() => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });
  const { result } = renderHook(useTapDelay);
  const readyAfter = (ms) => {
    act(() => jest.advanceTimersByTime(ms));
    return result.current.ready;
  };
  expect(readyAfter(1500)).toBe(true);
  moveTo('background');
  expect(readyAfter(5000)).toBe(false);
  moveTo('active');
  expect([readyAfter(1499), readyAfter(1)]).toEqual([false, true]);
});
