import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';
import LivePanel from '../panels/LivePanel';

/**
 * Panels side by side, at one height. They are keyed by place, so a row that
 * the list recycles keeps its canvases.
 */
export default function PanelRow({ panels, ...props }) {
  return (
    <View style={styles.row}>
      {panels.map((panel, place) => (
        <LivePanel key={place} panel={panel} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: GAP, gap: GAP },
});
