import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateOf, noonOf } from '../../domain/calendar.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useTheme } from '../../hooks/useTheme';
import { longDate } from '../../utils/operatorText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Dialog } from '../operator/Dialog';
import { Field } from '../operator/Field';

/** Android's picker is a dialog with its own buttons. The iPad's is a view, so it is given ours. */
function Calendar({ title, date, onPick, onClose }) {
  const t = useOperatorTexts();
  const { dark, palette } = useTheme();
  const [day, setDay] = useState(() => (date ? noonOf(date) : new Date()));
  const picker = { testID: 'date-picker', mode: 'date', value: day };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...picker}
        onValueChange={(_, picked) => onPick(picked)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <DateTimePicker
        {...picker}
        display="inline"
        locale={t.locale}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={palette.brand}
        onValueChange={(_, picked) => setDay(picked)}
      />
      <Button label={t('member.useDate')} onPress={() => onPick(day)} />
      <Button variant="plain" label={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** A date as YYYY-MM-DD, or empty for no expiry, from the system's calendar. */
export function ExpiryField({ value, date, onChange, ...field }) {
  const t = useOperatorTexts();
  const [isOpen, setOpen] = useState(false);
  const clear = (
    <IconButton icon="close-circle" label={t('member.clearDate')} onPress={() => onChange('')} />
  );
  return (
    <>
      <Field
        {...field}
        value={value ? longDate(t, value) : t('member.noExpiry')}
        isOpen={isOpen}
        openIcon="calendar-outline"
        onOpen={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        action={value !== '' && clear}
      />
      {isOpen && (
        <Calendar
          title={field.label}
          date={date}
          onClose={() => setOpen(false)}
          onPick={(day) => {
            setOpen(false);
            onChange(dateOf(day));
          }}
        />
      )}
    </>
  );
}
