import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { TIMING } from '../../constants/timing';
import { formatPrice } from '../../domain/money.js';
import { getRenewal, postRenewal } from '../../services/api/renewalCalls';
import { serverTimestamp } from '../../services/clock';
import { dateText, isSameYear } from '../../utils/dateText';
import { noticeFor } from '../../utils/noticeFor';
import { useTexts } from '../useTexts';
import { useFlowValue } from './useKioskFlow';

/** Nothing of a member's renewal stays in the cache once its screen has gone. */
const UNCACHED = { gcTime: 0, staleTime: Infinity };

const describe = ({ name, visits, validityDays, priceMinor, currency }, t) => ({
  name,
  terms: `${t('renewal.visits', { count: visits })} · ${t('renewal.days', { count: validityDays })}`,
  price: formatPrice(priceMinor, currency, t.locale),
});

function reasonFor({ visitsLeft, expiresOn }, t) {
  if (visitsLeft === 0) return t('renewal.noVisits');
  const style = isSameYear(expiresOn, serverTimestamp()) ? 'monthDay' : 'date';
  return t('renewal.expiredOn', { date: dateText(expiresOn, t.locale, style) });
}

/**
 * A checkout link and its result. A new code is asked for by submitting the number again, so a
 * member who has been credited meanwhile is checked in, not asked to pay twice.
 */
export function useRenewal(flow) {
  const { member, screenKey, submit, greetAfterPayment } = flow;
  const busy = useFlowValue(flow, (state) => state.busy);
  const t = useTexts();
  const link = useQuery({
    ...UNCACHED,
    queryKey: ['checkout link', member.memberId, screenKey],
    queryFn: ({ signal }) => postRenewal(member.memberId, signal),
  });
  const id = link.data?.id;
  const progress = useQuery({
    ...UNCACHED,
    queryKey: ['checkout progress', id, screenKey],
    queryFn: ({ signal }) => getRenewal(id, signal),
    enabled: Boolean(id) && !busy,
    refetchInterval: ({ state }) =>
      (!state.data || state.data.status === 'pending') && TIMING.renewalInterval,
  });

  const { status, welcome: greeting } = progress.data ?? {};
  const credited = link.error?.code === 'not_needed' || progress.data?.credited === true;
  const moveOn = useEffectEvent(() => (greeting ? greetAfterPayment(greeting) : submit()));
  useEffect(() => {
    if (greeting || credited) moveOn();
  }, [greeting, credited]);

  const ended = !credited && (status === 'failed' || status === 'expired');
  const failure = credited ? null : (link.error ?? progress.error);
  return {
    busy,
    reason: reasonFor(member, t),
    howToPay: t(link.data?.payAtDesk ? 'renewal.payAtDesk' : 'renewal.scan'),
    staffWereNotTold: link.isError && !credited,
    offer: link.data && describe(link.data.package, t),
    checkoutUrl: ended ? null : link.data?.checkoutUrl,
    notice: ended ? t(`renewal.${status}`) : failure && t(`notice.${noticeFor(failure)}`),
    needsNewCode: ended || (link.isError && !credited),
  };
}
