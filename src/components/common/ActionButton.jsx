import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';

/** Paper's button at a thumb's size, contained unless `mode` says otherwise. */
export default function ActionButton({ children, ...props }) {
  return (
    <Button
      mode="contained"
      accessibilityLabel={children}
      // Paper cuts a label that does not fit on one line.
      maxFontSizeMultiplier={1.5}
      contentStyle={styles.content}
      {...props}
    >
      {children}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: TOUCH_TARGET + 2 },
});
