import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useDialog } from '../../hooks/operator/useDialog';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useRecordAll } from '../../hooks/operator/useRequestActions';
import { useRequests } from '../../hooks/operator/useRequests';
import { useStableList } from '../../hooks/useStableList';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SaleDialog } from '../member/SaleDialog';
import { ShowMore } from '../operator/LoadState';
import { RequestCard } from './RequestCard';

const SHOWN_AT_FIRST = 12;

const styles = StyleSheet.create({
  list: { gap: GAP.small, marginTop: GAP.small },
  settling: { pointerEvents: 'none' },
});

/** At the door: the open requests. With none it takes no room. */
export function RequestList() {
  const t = useOperatorTexts();
  // Requests come and go by themselves, and a tap must not land on another member's Mark paid.
  const { shown, settling, touchProps } = useStableList(useRequests());
  const recordAll = useRecordAll(shown);
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  // The sale's dialog belongs to the list, because its request's card goes as soon as it is answered.
  const { dialog, open } = useDialog();
  return (
    <>
      {shown.length > 0 && (
        <View style={[styles.list, settling && styles.settling]} {...touchProps}>
          <AppText as="strong" heading={2}>
            {t('requests.title')}
          </AppText>
          {recordAll.count > 1 && (
            <Button
              variant="plain"
              icon="checkmark-done"
              label={t('requests.recordAll', { count: recordAll.count })}
              busy={recordAll.busy}
              onPress={recordAll.record}
            />
          )}
          {shown.slice(0, most).map((request) => (
            <RequestCard
              key={request.id}
              request={request}
              offerSale={(sale) => open(SaleDialog, sale)}
            />
          ))}
          <ShowMore more={shown.length > most && (() => setMost(Infinity))} />
        </View>
      )}
      {dialog}
    </>
  );
}
