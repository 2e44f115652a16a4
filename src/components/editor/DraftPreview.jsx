import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, GUTTER } from '../../config/layout';
import LivePanel from '../panels/LivePanel';
import KindPicker from './KindPicker';

const WIDEST_PANEL = 174;
// About that of a ring, the tallest kind, so that the form holds still.
const HEIGHT_OVER_WIDTH = 58;

/** The panel as it will look with its live value, beside the kinds it can be. */
export default function DraftPreview({
  form: { draft, options, change },
  isOnHero,
}) {
  const screenWidth = useWindowDimensions().width;
  const width = Math.min(WIDEST_PANEL, (screenWidth - 2 * GUTTER - GAP) / 2);

  return (
    <View style={[styles.stage, isOnHero && styles.onHero]}>
      <View
        testID="preview"
        style={[styles.half, { minHeight: width + HEIGHT_OVER_WIDTH }]}
      >
        <LivePanel panel={draft} width={width} />
      </View>
      <View style={[styles.half, { width }]}>
        <KindPicker
          kinds={options.kinds}
          value={draft.kind}
          isOnHero={isOnHero}
          onChange={kind => change({ kind })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
  onHero: { paddingBottom: GAP },
  half: { justifyContent: 'center' },
});
