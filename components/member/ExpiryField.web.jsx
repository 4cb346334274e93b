import { useRef } from 'react';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { IconButton } from '../common/IconButton';
import { Field } from '../operator/Field';

const HIDDEN = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  opacity: 0,
  pointerEvents: 'none',
};

/**
 * The date is typed as text, because a browser's date input reports a half-typed date as empty,
 * which would save as "no expiry". That input only lends its calendar.
 */
export function ExpiryField({ date, ...field }) {
  const t = useOperatorTexts();
  const calendar = useRef(null);
  function openCalendar() {
    // On an iPad `showPicker` does nothing, and it is the focus that opens the calendar.
    calendar.current.focus();
    calendar.current.showPicker();
  }
  return (
    <Field
      {...field}
      placeholder={t('member.dateFormat')}
      action={
        'showPicker' in HTMLInputElement.prototype && (
          <>
            <IconButton
              icon="calendar-outline"
              label={t('member.calendar')}
              onPress={openCalendar}
            />
            <input
              ref={calendar}
              type="date"
              aria-hidden
              tabIndex={-1}
              value={date ?? ''}
              onChange={(event) => field.onChange(event.target.value)}
              style={HIDDEN}
            />
          </>
        )
      }
    />
  );
}
