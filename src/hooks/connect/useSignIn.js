import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { credentialsSchema } from '../../utils/credentials';
import { usePaste } from '../usePaste';
import { useRuntime } from '../useRuntime';

/** The Connect form. Once the portal accepts it, the navigator starts afresh. */
export function useSignIn() {
  const { account } = useRuntime();
  const knownEmail = useSelector(state => state.connection.email);
  const { control, handleSubmit, setError, setFocus, setValue, formState } =
    useForm({
      resolver: yupResolver(credentialsSchema),
      defaultValues: { email: knownEmail ?? '', token: '' },
    });

  async function signIn(credentials) {
    // On a small phone it would cover the portal's answer.
    Keyboard.dismiss();
    try {
      await account.signIn(credentials);
    } catch (error) {
      setError('root', { message: error.message });
    }
  }

  const pasteToken = usePaste(
    text => setValue('token', text.trim(), { shouldValidate: true }),
    message => setError('token', { message }),
  );

  return {
    control,
    submit: handleSubmit(signIn),
    pasteToken,
    focusToken: () => setFocus('token'),
    isTesting: formState.isSubmitting,
    problem: formState.errors.root?.message,
  };
}
