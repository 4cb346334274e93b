import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { Button } from '../common/Button';
import { DiscardDialog } from './ConfirmDialog';
import { Page } from './Page';

/** A page with Save at its head, and the question that is asked before typed text is lost. */
export function FormPage({ form, discardDialog, children, ...page }) {
  const t = useOperatorTexts();
  return (
    <Page
      {...page}
      notice={form.notice}
      action={<Button icon="checkmark" label={t('save')} busy={form.busy} onPress={form.submit} />}
    >
      {children}
      {discardDialog && <DiscardDialog {...discardDialog} />}
    </Page>
  );
}
