import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const SCROLL_STAYS = { disabled: true };

/** FlashList as every list of the app uses it. */
export default function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={SCROLL_STAYS}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

// Reports its size only for the row that it holds now. FlashList throws at a
// late report for a row that has since been removed.
function Cell({ onLayout, ...props }) {
  const report = useRef(null);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => report.current?.(event)} />;
}
