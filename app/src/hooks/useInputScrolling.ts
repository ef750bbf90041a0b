import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

interface InputScrolling {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the ScrollView's only child, a View with `collapsable={false}`. */
  contentRef: RefObject<View | null>;
  scrollToTopmost(views: View[]): Promise<void>;
}

/** Room for a field's label above it and its error below it. */
const FIELD_MARGIN = 48;

/** Stays pending for a view outside `container`. */
function measureView(view: Pick<View, 'measureLayout'>, container: View): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureLayout(container, (_left, top, _width, height) => resolve({ top, height })),
  );
}

/** Keeps the focused input in view when the keyboard shrinks a ScrollView. */
export function useInputScrolling(): InputScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  async function revealFocusedInput(viewportHeight: number): Promise<void> {
    const input = TextInput.State.currentlyFocusedInput?.();
    if (!input || !contentRef.current) return;
    const { top, height } = await measureView(input, contentRef.current);
    const minimumOffset = top + height + FIELD_MARGIN - viewportHeight;
    if (minimumOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onScroll: (event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y),
      onLayout: (event) => void revealFocusedInput(event.nativeEvent.layout.height),
    },
    async scrollToTopmost(views) {
      const content = contentRef.current;
      if (!content || views.length === 0) return;
      const layouts = await Promise.all(views.map((view) => measureView(view, content)));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...layouts.map(({ top }) => top)) - FIELD_MARGIN) });
    },
  };
}
