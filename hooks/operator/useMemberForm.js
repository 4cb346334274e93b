import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { balanceOf } from '../../domain/membership.js';
import { selectClub } from '../../redux/slices/club';
import { postMember, putMember } from '../../services/api/memberCalls';
import { newId } from '../../services/device/ids';
import { memberSchema, memberTexts, typedExpiry } from '../../utils/forms/memberForm';
import { changedFields } from '../../utils/forms/rules';
import { longDate, visitCountText } from '../../utils/operatorText';
import { useRefresh } from './useChange';
import { useOperatorTexts } from './useOperatorTexts';
import { useUnsavedGuard } from './useUnsavedGuard';
import { useValidatedForm } from './useValidatedForm';

const balanceChangedText = (t, { visitsRemaining, expiresOn }) =>
  t('member.balanceChanged', {
    visits: visitCountText(t, visitsRemaining),
    expiry: expiresOn
      ? t('member.expiring', { date: longDate(t, expiresOn) })
      : t('member.notExpiring'),
  });

const refusedFields = (t, fields) =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, t('invalid.refused')]));

const isEmpty = (fields) => Object.keys(fields).length === 0;

/** A repeat changes nothing, so whatever was retyped since the first try is sent as an edit. */
async function saveRetyped(saved, retyped) {
  if (!isEmpty(changedFields(saved, retyped))) await putMember(saved.id, retyped);
}

/** Adds a member, or edits `member`. A new member's number may come from a `request` at the door. */
export function useMemberForm(member, request) {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const club = useSelector(selectClub);
  const [region] = useState(club.region);
  const [id] = useState(() => member?.id ?? newId());
  // The member as the form last showed them. Only what differs from this is sent.
  const [seen, setSeen] = useState(member ?? { phoneE164: request?.phoneE164 });
  const tries = useRef([]);
  const changeIds = useRef({});

  const texts = memberTexts(seen, region);
  const schema = memberSchema(t, region, seen.visitsRemaining);
  const form = useValidatedForm({ texts, schema, send, explain });
  const guard = useUnsavedGuard(form.dirty);
  const typedOver = Object.keys(changedFields(texts, balanceOf(form.values)));

  async function add(fields) {
    tries.current.push(fields);
    const saved = await postMember({ id, ...fields });
    await saveRetyped(
      saved,
      Object.assign(...tries.current.map((tried) => changedFields(tried, fields))),
    );
  }

  async function edit({ visitsRemaining, expiresOn, ...others }) {
    const details = changedFields(seen, others);
    const balance = changedFields(seen, { visitsRemaining, expiresOn });
    if (isEmpty(balance)) return putMember(id, details);
    // Saving the same balance again reuses its id. Otherwise a save whose reply was lost could be
    // applied a second time, after a check-in.
    const change = { ...balance, expected: balanceOf(seen) };
    const changeId = (changeIds.current[JSON.stringify(change)] ??= newId());
    return saveRetyped(await putMember(id, { ...details, ...change, changeId }), details);
  }

  async function send(fields) {
    await (member ? edit(fields) : add(fields)).finally(refresh);
    const leadOn = () => navigation.replace('Member', { id, request });
    guard.finish(t('member.saved'), request && !member ? leadOn : undefined);
  }

  // The fields follow the member's balance. One that has been typed over must keep the balance that
  // it was typed over, so that the server can refuse a stale save.
  const showBalanceOf = (current) => setSeen({ ...seen, ...balanceOf(current) });
  const [followed, setFollowed] = useState(member);
  if (member !== followed && typedOver.length === 0) {
    setFollowed(member);
    showBalanceOf(member);
  }

  function explain({ code, reply }) {
    if (code === 'phone_taken') return { fields: { phoneE164: t('failure.codes.phone_taken') } };
    if (code === 'not_found') return { notice: t('member.gone') };
    if (code !== 'balance_changed')
      return reply?.fields && { fields: refusedFields(t, reply.fields) };
    showBalanceOf(reply.member);
    return { fields: { [typedOver[0]]: balanceChangedText(t, reply.member) } };
  }

  return {
    form,
    expiry: typedExpiry(form.values.expiresOn, region),
    clubGoal: club.defaultWeeklyGoal,
    discardDialog: guard.dialog,
    leave: guard.finish,
  };
}
