import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { GAP } from '../../config/layout';
import Title from './Title';

/** A dialog that scrolls and stays clear of the keyboard. Render it while it is open. */
export default function Popup({ title, onDismiss, children }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* The dialog covers its parent, padding included, so it needs this one. */}
        <View style={styles.fill}>
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Title>{title}</Title>
              {children}
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
  },
  content: { paddingHorizontal: 24, paddingBottom: 16, gap: GAP },
});
