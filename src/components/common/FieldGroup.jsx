import { StyleSheet, View } from 'react-native';
import MutedText from './MutedText';

/** A caption over a control that has no label of its own, and `help` below. */
export default function FieldGroup({ caption, help, children }) {
  return (
    <View style={styles.group}>
      <MutedText variant="labelLarge">{caption}</MutedText>
      {children}
      {help ? <MutedText variant="bodySmall">{help}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
