import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { balanceOf } from '../../domain/membership.js';
import { selectClub } from '../../redux/slices/club';
import { deleteMember, postMember, putMember } from '../../services/api/memberCalls';
import { newId } from '../../services/device/ids';
import { memberSchema, memberTexts } from '../../utils/forms/memberForm';
import { changedFields } from '../../utils/forms/rules';
import { failureText, longDate } from '../../utils/operatorText';
import { KEYS } from './queryKeys';
import { useOperatorTexts } from './useOperatorTexts';
import { useUnsavedGuard } from './useUnsavedGuard';
import { useValidatedForm } from './useValidatedForm';

const balanceChangedText = (t, { visitsRemaining, expiresOn }) =>
  t('member.balanceChanged', {
    visits: t('member.visitCount', { count: visitsRemaining }),
    expiry: expiresOn
      ? t('member.expiring', { date: longDate(t, expiresOn) })
      : t('member.notExpiring'),
  });

/** Adds a member, or edits and deletes `member`. */
export function useMemberForm(member) {
  const t = useOperatorTexts();
  const queries = useQueryClient();
  const club = useSelector(selectClub);
  const [region] = useState(club.region);
  const [id] = useState(() => member?.id ?? newId());
  const [texts] = useState(() => memberTexts(member, region));
  // The member as the operator last saw them. Only what differs from this is sent.
  const [seen, setSeen] = useState(member);
  const [isConfirming, setConfirming] = useState(false);
  const tries = useRef([]);

  const schema = memberSchema(t, region, seen?.visitsRemaining);
  const form = useValidatedForm({ texts, schema, send, explain });
  const guard = useUnsavedGuard(form.dirty);

  /**
   * Adds the member. If an earlier try arrived but its reply was lost, the server returns that
   * member unchanged, so any fields retyped since then are sent as an edit.
   */
  async function add(fields) {
    tries.current.push(fields);
    const saved = await postMember({ id, ...fields });
    const retyped = Object.assign(...tries.current.map((tried) => changedFields(tried, fields)));
    if (Object.keys(changedFields(saved, retyped)).length > 0) await putMember(id, retyped);
  }

  const editedBalance = (fields) => Object.keys(changedFields(seen, balanceOf(fields)));

  function edit(fields) {
    const expected = editedBalance(fields).length > 0 ? balanceOf(seen) : undefined;
    return putMember(id, { ...changedFields(seen, fields), expected });
  }

  const refreshLists = () => void queries.invalidateQueries({ queryKey: KEYS.lists });

  async function send(fields) {
    await (member ? edit(fields) : add(fields)).finally(refreshLists);
    guard.finish(t('member.saved'));
  }

  /**
   * Handles a balance that changed during the edit. Typed values stay, and the other fields are
   * updated.
   */
  function meetNewBalance(current) {
    const edited = editedBalance(schema.cast(form.values));
    for (const [name, text] of Object.entries(balanceOf(memberTexts(current, region)))) {
      if (!edited.includes(name)) form.change(name, text);
    }
    setSeen({ ...seen, ...balanceOf(current) });
    return { fields: { [edited[0]]: balanceChangedText(t, current) } };
  }

  function explain({ code, reply }) {
    if (code === 'phone_taken') return { fields: { phoneE164: t('member.phoneTaken') } };
    if (code === 'balance_changed') return meetNewBalance(reply.member);
    if (code === 'not_found') return { notice: t('member.gone') };
    return reply?.fields && { fields: reply.fields };
  }

  const deleting = useMutation({
    mutationFn: () => deleteMember(id).finally(refreshLists),
    onSuccess() {
      setConfirming(false);
      guard.finish(t('member.deleted'));
    },
  });

  return {
    form,
    clubGoal: club.defaultWeeklyGoal,
    discardDialog: guard.dialog,
    askToDelete() {
      deleting.reset();
      setConfirming(true);
    },
    deleteDialog: isConfirming && {
      busy: deleting.isPending,
      failure: deleting.error && failureText(t, deleting.error),
      onConfirm: () => deleting.mutate(),
      onCancel: () => setConfirming(false),
    },
  };
}
