import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * Follows `value` one frame late, and only while the screen is focused. A long
 * list fed from it delays neither the frame that changed it nor another screen.
 *
 * Not useDeferredValue: FlashList mutates its layout while rendering, and renders
 * rows that do not exist after React interrupts a deferred render.
 */
export function useValueAfterPaint<Value>(
  value: Value,
  initialValue = value,
): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useFocusEffect(
    useCallback(() => {
      let frameId = requestAnimationFrame(() => {
        frameId = requestAnimationFrame(() => setPaintedValue(value));
      });
      return () => cancelAnimationFrame(frameId);
    }, [value]),
  );
  return paintedValue;
}
