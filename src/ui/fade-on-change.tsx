import { useState, type ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

type FadeOnChangeProps = Readonly<{
  value: string | number;
  children: ReactNode;
}>;

/**
 * Fades `children` in each time `value` changes, unless motion is reduced. The
 * first render is not animated, so launch does not wait for Reanimated to load.
 */
export function FadeOnChange({ value, children }: FadeOnChangeProps) {
  const [initialValue] = useState(value);
  if (value === initialValue) return children;
  return (
    <Animated.View key={value} entering={FadeIn.duration(500)}>
      {children}
    </Animated.View>
  );
}
