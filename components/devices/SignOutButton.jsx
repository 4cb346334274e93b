import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { countUnsent, signOutOfDevice } from '../../services/account';
import { ignoreApiError } from '../../services/background';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../operator/ConfirmDialog';

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

/** Resolves to the number of unsent entries that kept it from signing out. */
async function signOutUnlessUnsent({ isConfirmed }) {
  const unsent = isConfirmed ? 0 : await countUnsent();
  if (unsent === 0) await signOutOfDevice();
  return unsent;
}

/** Sign out of this device. A form around it passes its `guarded`, which asks about unsaved text first. */
export function SignOutButton({ guarded = (signOut) => signOut() }) {
  const t = useOperatorTexts();
  const {
    mutate,
    data: unsent,
    isPending,
    reset,
  } = useMutation({ mutationFn: signOutUnlessUnsent, onError: ignoreApiError });
  return (
    <>
      <Button
        variant="plain"
        icon="log-out-outline"
        label={t('club.signOut')}
        busy={isPending}
        onPress={() => guarded(() => mutate({ isConfirmed: false }))}
        style={styles.button}
      />
      {unsent > 0 && (
        <ConfirmDialog
          title={t('club.unsentTitle')}
          text={t('club.unsentText', { count: unsent })}
          confirm={t('club.signOutAnyway')}
          onConfirm={() => mutate({ isConfirmed: true })}
          onCancel={reset}
        />
      )}
    </>
  );
}
