import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../config/layout';

const SLIDE_MS = 220;

/** Slides up from the bottom edge. `onHidden` comes once it has slid away. */
export default function BottomSheet({ isOpen, onDismiss, onHidden, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isStill = useReducedMotion();

  return (
    <Modal
      isVisible={isOpen}
      animationIn={isStill ? 'fadeIn' : 'slideInUp'}
      animationOut={isStill ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      // The library's own measure leaves out Android's system bars.
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      style={[styles.modal, { paddingTop: top + GUTTER }]}
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { backgroundColor: colors.raised }]}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + GAP },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: 20, paddingTop: 24, gap: GAP },
});
