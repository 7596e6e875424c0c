import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from './theme';

type RevealView = (view: View | null) => void;

const RevealContext = createContext<RevealView>(() => undefined);

/** Returns a function that scrolls a view of the enclosing scroll view into sight. */
export function useRevealView(): RevealView {
  return use(RevealContext);
}

/** Lets a field scroll itself above the keyboard, and an error scroll itself into view. */
export function RevealingScrollView({
  contentStyle,
  children,
}: Readonly<{ contentStyle: StyleProp<ViewStyle>; children: ReactNode }>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealView = useCallback<RevealView>((view) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.lg - viewport.current.height;
      // Leaves room above an error for its field.
      const maxOffset = top - 3 * spacing.xxl;
      scrollRef.current?.scrollTo({
        y: Math.max(0, minOffset, Math.min(viewport.current.offset, maxOffset)),
        animated: false,
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
