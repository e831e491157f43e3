import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. `isPending` cannot
 * guard against a double tap, because it changes only with the next render.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  const mutate: typeof mutation.mutate = (...parameters) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}
