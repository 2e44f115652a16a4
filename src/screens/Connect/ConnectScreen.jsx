import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import TokenSteps from '../../components/connect/TokenSteps';
import Brand from '../../components/layout/Brand';
import PageScroll from '../../components/layout/PageScroll';
import { TOKEN_PAGE_URL } from '../../config/constants';
import { useServices } from '../../hooks/useRuntime';
import { useSignIn } from '../../hooks/useSignIn';

export default function ConnectScreen({ navigation }) {
  const { colors } = useTheme();
  const { sharing } = useServices();
  const { control, submit, pasteToken, focusToken, isTesting, problem } =
    useSignIn();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Brand onBack={navigation.canGoBack() ? navigation.goBack : null} />
      <PageScroll>
        <Text role="heading" variant="titleLarge" style={styles.title}>
          Connect your VRM account
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          Driftwatt only reads. It never controls your equipment, and your token
          is kept in this phone’s secure storage.
        </Text>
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
        <FormField
          control={control}
          name="token"
          label="Access token"
          secureTextEntry
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
          right={
            <TextInput.Icon
              icon="content-paste"
              accessibilityLabel="Paste"
              forceTextInputFocus={false}
              onPress={pasteToken}
            />
          }
        />
        {problem && <Notice tone="critical">{problem}</Notice>}
        <ActionButton loading={isTesting} disabled={isTesting} onPress={submit}>
          Test connection
        </ActionButton>
        <TokenSteps onOpenPortal={() => sharing.openLink(TOKEN_PAGE_URL)} />
      </PageScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  title: { fontWeight: '700', marginTop: 8 },
});
