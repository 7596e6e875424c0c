import { useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves room under the input for its error. */
const BOTTOM_MARGIN = 48;

/** Keeps the focused input in view when the keyboard shrinks its scroll view. */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        scrollRef.current?.scrollTo({
          y: Math.max(0, top + height + BOTTOM_MARGIN - viewportHeight),
        });
      },
    );
  }

  return { scrollRef, contentRef, handleViewportLayout };
}
