import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that reports its size only for the row it holds now.
 * FlashList throws at a late report for a row that a search has since removed.
 */
export default function ListCell({ onLayout, ...props }) {
  const report = useRef(null);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => report.current?.(event)} />;
}
