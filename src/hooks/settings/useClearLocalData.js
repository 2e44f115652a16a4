import { useMutation } from '@tanstack/react-query';
import { clearLocalData } from '../../store/clearLocalData';
import { useRuntime } from '../useRuntime';

/** Once `clear` has succeeded, the navigator starts afresh at Connect. */
export function useClearLocalData() {
  const runtime = useRuntime();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => clearLocalData(runtime),
  });
  return { clear: () => mutate(), isClearing: isPending, hasFailed: isError };
}
