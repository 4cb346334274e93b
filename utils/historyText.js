import { clubDate } from '../domain/calendar.js';
import { amountText, expiryText, longDate, timeText, visitRow } from './operatorText';

function whatHappened(t, { kind, by, change, saleId }) {
  if (kind !== 'undo') return t(`history.${kind}`, { count: change });
  if (saleId) return t('history.saleUndone');
  return t(by === 'kiosk' ? 'history.takenBack' : 'history.visitUndone');
}

function detailsOf(t, entry, date, timeZone) {
  const { kind, change, visitsLeft, visitDate, visit, sale } = entry;
  if (visitDate) {
    return [
      visitDate !== date && t('history.forDay', { date: longDate(t, visitDate) }),
      visit && visitRow(t, visit, timeZone).detail,
    ];
  }
  return [
    ...(sale ? [t(`sale.methods.${sale.method}`), amountText(t, sale)] : []),
    kind === 'edit' && change !== 0 && t('history.was', { count: visitsLeft - change }),
    expiryText(t, entry.expiresOn, date),
  ];
}

/** A member's entries in words, grouped by the day they were made: `[{ date, lines }]`. */
export function historyDays(t, entries, timeZone) {
  const days = [];
  for (const entry of entries) {
    const date = clubDate(Date.parse(entry.at), timeZone);
    if (days.at(-1)?.date !== date) days.push({ date, lines: [] });
    const stands = Boolean(entry.visit ?? (entry.sale && !entry.sale.undoneAt));
    days.at(-1).lines.push({
      entry,
      title: t('history.line', {
        time: timeText(t, entry.at, timeZone),
        what: whatHappened(t, entry),
        count: entry.visitsLeft,
      }),
      detail: detailsOf(t, entry, date, timeZone).filter(Boolean).join(' · '),
      canUndo: stands,
      wasUndone: !stands && ['visit', 'sale'].includes(entry.kind),
    });
  }
  return days;
}
