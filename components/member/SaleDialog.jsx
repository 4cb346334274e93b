import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { DESK_METHODS } from '../../domain/money.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useSaleForm } from '../../hooks/operator/useSaleForm';
import { fullName } from '../../utils/operatorText';
import { Callout } from '../common/Callout';
import { Checkbox } from '../operator/Checkbox';
import { ChoiceButtons } from '../operator/ChoiceButtons';
import { ConfirmDialog } from '../operator/ConfirmDialog';
import { Field } from '../operator/Field';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  narrow: { flexGrow: 1, flexBasis: 64 },
  wide: { flexGrow: 1, flexBasis: 106 },
});

/** Sells a package, filled in from the club's. Its props are those of `useSaleForm`. */
export function SaleDialog(props) {
  const t = useOperatorTexts();
  const { form, method, setMethod, visitChoice, result } = useSaleForm(props);
  const field = (name) => ({
    label: t(`club.${name}`),
    selectTextOnFocus: true,
    ...form.field(name),
  });
  return (
    <ConfirmDialog
      title={t('sale.title', { name: fullName(t, props.member) })}
      text={props.visitDate && t('sale.neededFirst')}
      confirm={t('sale.confirm')}
      variant="main"
      busy={form.busy}
      failure={form.notice}
      onConfirm={form.submit}
      onCancel={props.onClose}
    >
      <View style={styles.line}>
        <Field {...field('visits')} inputMode="numeric" style={styles.narrow} />
        <Field {...field('validityDays')} inputMode="numeric" style={styles.wide} />
        <Field {...field('price')} inputMode="decimal" style={styles.wide} />
      </View>
      <ChoiceButtons
        label={t('sale.paidBy')}
        values={DESK_METHODS}
        value={method}
        nameOf={(each) => t(`sale.methods.${each}`)}
        onChange={setMethod}
      />
      {visitChoice && <Checkbox {...visitChoice} />}
      {result && <Callout quiet tone="brand" icon="information-circle" text={result} />}
    </ConfirmDialog>
  );
}
