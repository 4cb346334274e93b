import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Dialog } from './Dialog';

const styles = StyleSheet.create({
  // The padding leaves room for a field's focus ring.
  body: { gap: GAP.base, padding: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  answer: { flexGrow: 1, paddingHorizontal: GAP.base },
});

/**
 * Asks before a change is made, since the system's alert does nothing in a browser. Its `text` and
 * children scroll, and its answers stay in view. `other` is the props of a third answer.
 */
export function ConfirmDialog({
  title,
  text,
  confirm,
  variant = 'danger',
  cancel,
  other,
  busy,
  failure,
  onConfirm,
  onCancel,
  children,
}) {
  const t = useOperatorTexts();
  return (
    <Dialog title={title} onClose={onCancel}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {text && <AppText soft>{text}</AppText>}
        {children}
      </ScrollView>
      {failure && <Callout tone="danger" text={failure} />}
      <View style={styles.answers}>
        <Button
          variant="plain"
          label={cancel ?? t('cancel')}
          onPress={onCancel}
          style={styles.answer}
        />
        {other && <Button variant="plain" {...other} style={styles.answer} />}
        <Button
          variant={variant}
          label={confirm}
          busy={busy}
          onPress={onConfirm}
          style={styles.answer}
        />
      </View>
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
