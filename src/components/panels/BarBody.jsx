import { StyleSheet, View } from 'react-native';
import Gauge from '../gauges/Gauge';
import RangeLabels from '../gauges/RangeLabels';
import Readout from './Readout';

export default function BarBody({ panel, look, sizes, inks, selectView }) {
  const { inner, number } = sizes;
  return (
    <View style={styles.body}>
      <Readout
        selectView={selectView}
        width={inner}
        height={number}
        inks={inks}
      />
      <Gauge panel={panel} look={look} width={inner} selectView={selectView} />
      <RangeLabels panel={panel} color={inks.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 2 },
});
