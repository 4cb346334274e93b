import { useState } from 'react';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { matchingChoices } from '../../utils/forms/choices';
import { Button } from '../common/Button';
import { EmptyMessage } from '../common/EmptyMessage';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { RowList } from './RowList';
import { SearchField } from './SearchField';

function ChoiceList({ title, chosen, listChoices, onChoose, onClose }) {
  const t = useOperatorTexts();
  const [choices] = useState(() =>
    listChoices().sort((a, b) => (b.value === chosen) - (a.value === chosen)),
  );
  const [search, setSearch] = useState('');
  const rows = matchingChoices(choices, search);
  return (
    <Dialog tall title={title} onClose={onClose}>
      <SearchField
        value={search}
        onChange={setSearch}
        onEnter={() => rows.length === 1 && onChoose(rows[0].value)}
      />
      <RowList
        key={search}
        list={{ rows }}
        rowOf={({ value, label, detail }) => ({
          title: label,
          detail,
          icon: value === chosen ? 'checkmark' : undefined,
          onPress: () => onChoose(value),
        })}
        empty={<EmptyMessage icon="search" text={t('noMatch')} />}
      />
      <Button variant="plain" label={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** A field whose value is picked from a searchable list, with the present one at its top. */
export function ChoiceField({ value, nameOf = String, listChoices, onChange, ...field }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Field {...field} value={nameOf(value)} isOpen={isOpen} onOpen={() => setOpen(true)} />
      {isOpen && (
        <ChoiceList
          title={field.label}
          chosen={value}
          listChoices={listChoices}
          onClose={() => setOpen(false)}
          onChoose={(choice) => {
            setOpen(false);
            onChange(choice);
          }}
        />
      )}
    </>
  );
}
