import { t } from '../../locales/operator';
import { Button } from '../common/Button';
import { Page } from './Page';
import { LeaveQuestion } from './Question';

/** A page with Save at its head, and the question that is asked before typed text is lost. */
export function FormPage({ form, leaveQuestion, children, ...page }) {
  return (
    <Page
      {...page}
      notice={form.notice}
      action={<Button icon="checkmark" label={t('save')} busy={form.busy} onPress={form.submit} />}
    >
      {children}
      {leaveQuestion && <LeaveQuestion {...leaveQuestion} />}
    </Page>
  );
}
