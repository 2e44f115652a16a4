import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import FormField from '../../components/common/FormField';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import Title from '../../components/common/Title';
import TokenField from '../../components/connect/TokenField';
import TokenSteps from '../../components/connect/TokenSteps';
import Brand from '../../components/layout/Brand';
import PageScroll from '../../components/layout/PageScroll';
import { TOKEN_PAGE_URL } from '../../config/constants';
import { useSignIn } from '../../hooks/connect/useSignIn';
import { useServices } from '../../hooks/useRuntime';
import { selectIsRejected } from '../../store/slices/connection';

const FORM_WIDTH = 480;

export default function ConnectScreen({ navigation }) {
  const { sharing } = useServices();
  const isRejected = useSelector(selectIsRejected);
  const { control, submit, pasteToken, focusToken, isTesting, problem } =
    useSignIn();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Brand onBack={navigation.canGoBack() ? navigation.goBack : null} />
      <PageScroll maxWidth={FORM_WIDTH}>
        <Title style={styles.title}>Connect your VRM account</Title>
        {isRejected && (
          <MutedText>
            The portal no longer accepts your token. Create a new one: your
            dashboards are kept.
          </MutedText>
        )}
        <FormField
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={focusToken}
        />
        <TokenField control={control} onPaste={pasteToken} onSubmit={submit} />
        {problem && <Notice tone="critical">{problem}</Notice>}
        <ActionButton loading={isTesting} disabled={isTesting} onPress={submit}>
          Test connection
        </ActionButton>
        <TokenSteps onOpenPortal={() => sharing.openLink(TOKEN_PAGE_URL)} />
        <MutedText style={styles.promise}>
          Driftwatt only reads. It never controls your equipment, and your token
          is kept in this phone’s secure storage.
        </MutedText>
      </PageScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  title: { marginTop: 4 },
  promise: { paddingHorizontal: 8, textAlign: 'center' },
});
