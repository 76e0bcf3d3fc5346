import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the error message below the field. */
const CLEARANCE = 48;

/** Returns props for a scroll view that keep the focused field above the keyboard and the footer. */
export function useFocusedInputScroll(): Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
> & {
  ref: RefObject<ScrollView | null>;
} {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_x, inputTop, _width, inputHeight) => {
            const hiddenHeight = inputTop + inputHeight + CLEARANCE - (viewTop + viewHeight);
            if (hiddenHeight > 0) ref.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
          },
        );
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 100,
    onScroll: (event) => (offsetRef.current = event.nativeEvent.contentOffset.y),
  };
}
