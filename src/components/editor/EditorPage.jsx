import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';
import { useIsKeyboardOpen } from '../../hooks/layout/useIsKeyboardOpen';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import ActionButton from '../common/ActionButton';
import FootBar from '../layout/FootBar';
import Page from '../layout/Page';
import PageScroll from '../layout/PageScroll';
import DraftPreview from './DraftPreview';

const HEIGHT_TO_PIN_PREVIEW = 720;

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
  const { isShort, scaledHeight } = useScreenSize();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isPinned = scaledHeight >= HEIGHT_TO_PIN_PREVIEW;
  const hasSaveBar = !isShort;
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
      {hasSaveBar && <FootBar action="Save" onAction={onSave} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP },
  heroSave: { marginHorizontal: 8 },
});
