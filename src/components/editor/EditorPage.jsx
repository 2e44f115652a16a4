import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../config/layout';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import ActionButton from '../common/ActionButton';
import Page from '../layout/Page';
import PageScroll from '../layout/PageScroll';
import DraftPreview from './DraftPreview';
import SaveBar from './SaveBar';

const HEIGHT_TO_PIN_PREVIEW = 720;
const HEIGHT_FOR_SAVE_BAR = 480;

/**
 * Shares the screen between the preview, the form and Save. Where there is
 * room the preview stays in the hero, and gives way to the keyboard; elsewhere
 * it scrolls with the form. On a phone held sideways Save moves to the hero.
 */
export default function EditorPage({
  title,
  subtitle,
  actions,
  form,
  scroll,
  onSave,
  children,
}) {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isPinned = height / fontScale >= HEIGHT_TO_PIN_PREVIEW;
  const hasSaveBar = height >= HEIGHT_FOR_SAVE_BAR;
  const preview = <DraftPreview form={form} isOnHero={isPinned} />;

  return (
    <Page
      title={title}
      subtitle={subtitle}
      heroContent={isPinned && !isKeyboardOpen && preview}
      actions={
        <>
          {actions}
          {!hasSaveBar && (
            <ActionButton
              mode="contained-tonal"
              onPress={onSave}
              style={styles.heroSave}
            >
              Save
            </ActionButton>
          )}
        </>
      }
    >
      <PageScroll ref={scroll.scrollRef}>
        <View ref={scroll.contentRef} collapsable={false} style={styles.form}>
          {!isPinned && preview}
          {children}
        </View>
      </PageScroll>
      {hasSaveBar && (
        <SaveBar isAboveKeyboard={isKeyboardOpen} onSave={onSave} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP },
  heroSave: { marginHorizontal: 8 },
});
