import { act } from '@testing-library/react-native';

/** Runs the timers and promises of durationMs, before an assertion that something has not happened. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
