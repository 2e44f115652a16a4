import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, GUTTER } from '../../config/layout';
import LivePanel from '../panels/LivePanel';
import KindPicker from './KindPicker';

const WIDEST_PANEL = 174;
// A ring is this much taller than wide. Room for it keeps the form from moving.
const RING_EXTRA_HEIGHT = 58;

/** The panel as it will look with its live value, beside the kinds it can be. */
export default function DraftPreview({
  form: { draft, options, change },
  isOnHero,
}) {
  const screenWidth = useWindowDimensions().width;
  const width = Math.min(WIDEST_PANEL, (screenWidth - 2 * GUTTER - GAP) / 2);
  const minHeight = options.kinds.includes('gaugeRing')
    ? width + RING_EXTRA_HEIGHT
    : 0;

  return (
    <View style={[styles.stage, isOnHero && styles.onHero]}>
      <View testID="preview" style={[styles.half, { minHeight }]}>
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
