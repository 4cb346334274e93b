import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ignoreApiError } from '../../services/background';
import { showFailure } from '../../services/toasts';
import { failureText } from '../../utils/operatorText';
import { KEYS } from './queryKeys';
import { useOperatorTexts } from './useOperatorTexts';

/** Gives a function that fetches again whatever the operator's screens are showing. */
export function useRefresh() {
  const queries = useQueryClient();
  return () => void queries.invalidateQueries({ queryKey: KEYS.fromServer });
}

/**
 * A mutation of the club's records. The screens are refreshed even if it fails, because only its
 * reply may have been lost. A failure is shown in a toast, unless `options` has an `onError`.
 */
export function useChange(mutationFn, options) {
  const t = useOperatorTexts();
  return useMutation({
    mutationFn,
    onSettled: useRefresh(),
    onError(failure) {
      ignoreApiError(failure);
      showFailure(failureText(t, failure));
    },
    ...options,
  });
}

/** What a ConfirmDialog needs in order to make a change, and to show its failure in place. */
export function useConfirmedChange(mutationFn, onSuccess) {
  const t = useOperatorTexts();
  const change = useChange(mutationFn, { onSuccess, onError: ignoreApiError });
  return {
    busy: change.isPending,
    failure: change.error && failureText(t, change.error),
    onConfirm: () => change.mutate(),
  };
}
