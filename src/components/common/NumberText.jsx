import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

/** Bold, with digits of one width, so that a changing number holds still. */
export default function NumberText({ style, ...props }) {
  return <Text style={[styles.number, style]} {...props} />;
}

const styles = StyleSheet.create({
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
