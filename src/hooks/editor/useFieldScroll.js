import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Scrolls a form to one of its fields. `scrollRef` goes on the scroll view,
 * `contentRef` on the view inside it, and `anchor(name)` on a field's view.
 */
export function useFieldScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const anchors = useRef({});
  const animated = !useReducedMotion();

  const scrollTo = y => scrollRef.current?.scrollTo({ y, animated });

  return {
    scrollRef,
    contentRef,
    anchor: name => view => {
      anchors.current[name] = view;
    },
    showField: name =>
      anchors.current[name]?.measureLayout(contentRef.current, (x, y) =>
        scrollTo(y),
      ),
    showTop: () => scrollTo(0),
  };
}
