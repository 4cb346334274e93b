import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Dialog } from './Dialog';

const styles = StyleSheet.create({
  body: { gap: GAP.base },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  answer: { flexGrow: 1 },
});

/** Asks before something that cannot be undone. The system's alert does nothing in a browser. */
export function ConfirmDialog({
  title,
  text,
  confirm,
  cancel,
  busy,
  failure,
  onConfirm,
  onCancel,
}) {
  return (
    <Dialog title={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.body}>
        <AppText soft>{text}</AppText>
        {failure && <Callout tone="danger" text={failure} />}
        <View style={styles.answers}>
          <Button variant="plain" label={cancel} onPress={onCancel} style={styles.answer} />
          <Button
            variant="danger"
            label={confirm}
            busy={busy}
            onPress={onConfirm}
            style={styles.answer}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

export function DiscardDialog(answers) {
  const t = useOperatorTexts();
  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      confirm={t('unsaved.discard')}
      cancel={t('unsaved.keep')}
      {...answers}
    />
  );
}
