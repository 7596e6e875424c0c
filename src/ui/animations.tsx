import { useEffect, type ReactNode } from 'react';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// Reanimated loads with this module, so render these only once something has
// changed. Both are skipped when the system asks for reduced motion.

export function FadingView({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <Animated.View entering={FadeIn.duration(500)}>{children}</Animated.View>
  );
}

type SlidingViewProps = Readonly<{
  initialOffset: number;
  offset: number;
  children: ReactNode;
}>;

/** Slides horizontally to each new `offset`. */
export function SlidingView({
  initialOffset,
  offset,
  children,
}: SlidingViewProps) {
  const position = useSharedValue(initialOffset);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() }],
  }));
  useEffect(() => {
    position.set(withTiming(offset, { duration: 150 }));
  }, [position, offset]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
