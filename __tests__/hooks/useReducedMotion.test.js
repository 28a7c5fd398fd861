import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useReducedMotion } from '../../src/hooks/ui/useReducedMotion.js';

test('motion is reduced until the setting is read, and then follows it', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  const { result } = renderHook(useReducedMotion);
  expect(result.current).toBe(true);
  await waitFor(() => expect(result.current).toBe(false));

  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([event]) => event === 'reduceMotionChanged',
  );
  act(() => listener(true));
  expect(result.current).toBe(true);
});
