import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Spinner } from '../common/Spinner';

const styles = StyleSheet.create({
  block: { gap: GAP.medium, paddingVertical: GAP.base },
  retry: { alignSelf: 'center' },
});

/** A slow call's spinner, or a failed one's reason and Try again. Once loaded it draws nothing. */
export function LoadState({ loading, failure, retry }) {
  const t = useOperatorTexts();
  if (!loading && !failure) return null;
  return (
    <View style={styles.block}>
      {failure ? (
        <>
          <Callout icon="cloud-offline-outline" text={failure} />
          <Button
            variant="plain"
            icon="refresh"
            label={t('retry')}
            onPress={retry}
            style={styles.retry}
          />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

/** The foot of a list that has more pages. */
export function ShowMore({ more, fetching }) {
  const t = useOperatorTexts();
  return more && <Button variant="bare" label={t('showMore')} busy={fetching} onPress={more} />;
}
