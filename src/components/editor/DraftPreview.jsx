import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/layout';
import LivePanel from '../panels/LivePanel';

const PANEL_WIDTH = 200;
const STAGE_HEIGHT = 200;

/** The panel as it will look, with its live value. */
export default function DraftPreview({ draft }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View testID="preview" style={styles.stage}>
      <LivePanel
        panel={draft}
        width={Math.min(
          PANEL_WIDTH * Math.max(fontScale, 1),
          width - 2 * GUTTER,
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for every kind, so that the form holds still under the thumb.
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: STAGE_HEIGHT,
    paddingBottom: GUTTER,
  },
});
