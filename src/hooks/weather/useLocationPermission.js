import { useMutation } from '@tanstack/react-query';
import { useServices } from '../useRuntime';
import { usePlaceQuery } from './usePlaceQuery';

/** The location permission, checked on each return to the app. Only `ask` prompts. */
export function useLocationPermission() {
  const { permissions } = useServices();
  const { data, isError, refetch } = usePlaceQuery(
    ['permission'],
    () => permissions.check('location'),
    { staleTime: 0 },
  );
  // A mutation outlasts the "background" that Android reports under its prompt.
  const request = useMutation({
    mutationFn: () => permissions.request('location'),
    onSettled: () => refetch(),
  });

  return {
    isAllowed: data === true && !isError,
    isDenied: (data === false || isError) && !request.isPending,
    ask: request.mutate,
  };
}
