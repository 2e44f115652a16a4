import { useForm } from 'react-hook-form';
import { readBackup } from '../../utils/backup/readBackup';
import { usePaste } from '../usePaste';
import { useServices } from '../useRuntime';

/** A text field takes seconds to lay out much more than this. */
const MAX_SHOWN_LENGTH = 20_000;

/** The form that takes a backup's text. `onRead(backup)` comes once it is valid. */
export function useBackupForm(onRead) {
  const { haptics } = useServices();
  const { control, handleSubmit, setError, setValue } = useForm({
    defaultValues: { text: '' },
  });

  function refuse(message) {
    setError('text', { message });
    haptics.warn();
  }

  function read({ text }) {
    try {
      onRead(readBackup(text));
    } catch (error) {
      refuse(error.message);
    }
  }

  const paste = usePaste(text => {
    setValue('text', text.length <= MAX_SHOWN_LENGTH ? text : '');
    read({ text });
  }, refuse);

  return {
    control,
    submit: handleSubmit(read),
    paste: handleSubmit(paste),
  };
}
