import { IMPORT_FIELDS } from '../../domain/importFields.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { ChoiceField } from '../operator/ChoiceField';
import { Section } from '../operator/Section';

const MAY_REPEAT = ['phoneE164', 'lastName'];

/** What each column that holds anything was taken for. `onChange` gets the fields of all columns, as the server takes them. */
export function ColumnChoices({ columns, onChange }) {
  const t = useOperatorTexts();
  const nameOf = (field) =>
    t({ '': 'import.unused', name: 'import.wholeName' }[field] ?? `member.${field}`);

  function choose(chosenPlace, chosen) {
    const othersField = ({ field }) =>
      field === chosen && !MAY_REPEAT.includes(field) ? '' : field;
    onChange(
      columns.map((column, place) => (place === chosenPlace ? chosen : othersField(column))).join(),
    );
  }

  return (
    <Section title={t('import.columns')}>
      {columns.map(
        ({ heading, example, field }, place) =>
          example !== '' && (
            <ChoiceField
              key={place}
              label={heading || t('import.column', { number: place + 1 })}
              hint={example}
              value={field ?? ''}
              nameOf={nameOf}
              listChoices={() =>
                ['', ...IMPORT_FIELDS].map((value) => ({ value, label: nameOf(value) }))
              }
              onChange={(chosen) => choose(place, chosen)}
            />
          ),
      )}
    </Section>
  );
}
