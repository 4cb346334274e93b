import { useSelector } from 'react-redux';
import { formatStoredPhone } from '../../domain/phone.js';
import { useConfirmedChange } from '../../hooks/operator/useChange';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectClub } from '../../redux/slices/club';
import { deleteMember, putMember } from '../../services/api/memberCalls';
import { showDone } from '../../services/toasts';
import { fullName } from '../../utils/operatorText';
import { ConfirmDialog } from '../operator/ConfirmDialog';

export function DeleteMemberDialog({ member, onDeleted, onClose }) {
  const t = useOperatorTexts();
  const confirmation = useConfirmedChange(
    () => deleteMember(member.id),
    () => {
      onClose();
      onDeleted(t('member.deleted'));
    },
  );
  return (
    <ConfirmDialog
      title={t('member.deleteTitle', { name: fullName(t, member) })}
      text={t('member.deleteText')}
      confirm={t('member.confirmDelete')}
      onCancel={onClose}
      {...confirmation}
    />
  );
}

/** Gives a number that was left at the kiosk to a member whose old one was wrong. */
export function GiveNumberDialog({ member, phoneE164, onGiven, onClose }) {
  const t = useOperatorTexts();
  const { region } = useSelector(selectClub);
  const [phone, old] = [phoneE164, member.phoneE164].map((number) =>
    formatStoredPhone(number, region),
  );
  const confirmation = useConfirmedChange(
    () => putMember(member.id, { phoneE164 }),
    () => {
      showDone(t('member.saved'));
      onClose();
      onGiven();
    },
  );
  return (
    <ConfirmDialog
      title={t('requests.giveTitle', { name: fullName(t, member) })}
      text={t('requests.giveText', { phone, old })}
      confirm={t('requests.confirmGive')}
      onCancel={onClose}
      {...confirmation}
    />
  );
}
