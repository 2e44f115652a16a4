import { StyleSheet, View } from 'react-native';
import { gaugeShape } from '../../utils/gaugeShape';
import Gauge from '../gauges/Gauge';
import RangeLabels from '../gauges/RangeLabels';
import Readout from './Readout';

/** An arc or a ring, with the number on its face. */
export default function DialBody({ panel, look, sizes, inks, selectView }) {
  const { dial } = sizes;
  const { face, thickness, pointAt } = gaugeShape(panel.kind, dial);
  const foot = pointAt(0, thickness / 2);
  const underFeet = panel.kind === 'gaugeArc' && {
    marginTop: foot.y + 5 - dial,
    paddingHorizontal: foot.x - 8,
  };

  return (
    <View style={[styles.dial, { width: dial }]}>
      <View>
        <Gauge panel={panel} look={look} width={dial} selectView={selectView} />
        <View style={styles.face}>
          <Readout
            selectView={selectView}
            width={Math.floor(face * 0.94)}
            height={Math.round(face * 0.48)}
            unitBelow={Math.max(12, Math.round(face * 0.14))}
            align="center"
            inks={inks}
          />
        </View>
      </View>
      <RangeLabels panel={panel} color={inks.muted} style={underFeet} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginTop: 4, gap: 2 },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
