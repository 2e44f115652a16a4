import { StyleSheet, View } from 'react-native';
import Readout from './Readout';

/**
 * The large number, halfway down a card that a neighbour has made taller. On a
 * wide card it stands in the middle, as a dial does.
 */
export default function ValueBody({ sizes, inks, selectView }) {
  return (
    <View style={styles.body}>
      <Readout
        selectView={selectView}
        width={sizes.inner}
        height={sizes.largeNumber}
        align={sizes.isWide ? 'center' : 'left'}
        inks={inks}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center' },
});
