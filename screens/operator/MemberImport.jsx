import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ColumnChoices } from '../../components/import/ColumnChoices';
import { FirstMembers, SkippedRows } from '../../components/import/ImportRows';
import { ChoiceButtons } from '../../components/operator/ChoiceButtons';
import { Columns } from '../../components/operator/Columns';
import { Page } from '../../components/operator/Page';
import { Section } from '../../components/operator/Section';
import { readDate } from '../../domain/typedDate.js';
import { useImport } from '../../hooks/operator/useImport';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { longDate } from '../../utils/operatorText';

export function MemberImport({ navigation }) {
  const t = useOperatorTexts();
  const {
    fileName,
    choices,
    choose,
    pick,
    add,
    preview,
    unclearDate,
    problem,
    isChecking,
    isAdding,
  } = useImport();
  const count = preview?.added ?? 0;
  const lacksVisits =
    count > 0 && !preview.columns.some(({ field }) => field === 'visitsRemaining');
  const orderName = (order) =>
    unclearDate ? longDate(t, readDate(unclearDate, order)) : t(`import.orders.${order}`);
  return (
    <Page
      hasColumns={Boolean(preview)}
      title={t('import.title')}
      onBack={navigation.goBack}
      notice={problem}
    >
      <Columns>
        <>
          <Section title={fileName}>
            {!preview && !unclearDate && <AppText>{t('import.intro')}</AppText>}
            {preview?.sheets?.length > 1 && (
              <ChoiceButtons
                showsLabel
                label={t('import.sheet')}
                values={preview.sheets}
                value={preview.sheet}
                nameOf={String}
                onChange={(sheet) => choose({ sheet, columns: undefined })}
              />
            )}
            {unclearDate && <Callout text={t('import.whichDay', { date: unclearDate })} />}
            {(unclearDate || choices?.dateOrder) && (
              <ChoiceButtons
                label={t('import.dateOrder')}
                values={['mdy', 'dmy']}
                value={choices.dateOrder}
                nameOf={orderName}
                onChange={(dateOrder) => choose({ dateOrder })}
              />
            )}
            {lacksVisits && <Callout as="plain" text={t('import.noVisitsColumn')} />}
            {preview && count === 0 && <Callout text={t('import.nobody')} />}
            {count > 0 && (
              <Button
                icon="checkmark"
                label={t(isAdding ? 'import.adding' : 'import.add', { count })}
                busy={isAdding || isChecking}
                onPress={add}
              />
            )}
            <Button
              variant={fileName && !problem ? 'plain' : 'main'}
              icon="document-outline"
              label={t(isChecking ? 'import.checking' : 'import.choose')}
              busy={isChecking || isAdding}
              onPress={pick}
            />
          </Section>
          {count > 0 && <FirstMembers members={preview.members} />}
          {preview?.skipped?.length > 0 && <SkippedRows skipped={preview.skipped} />}
        </>
        {preview && (
          <ColumnChoices columns={preview.columns} onChange={(columns) => choose({ columns })} />
        )}
      </Columns>
    </Page>
  );
}
