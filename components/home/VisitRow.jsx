import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useChange } from '../../hooks/operator/useChange';
import { useDialog } from '../../hooks/operator/useDialog';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectTimeZone } from '../../redux/slices/club';
import { postVisitClose, postVisitReopen } from '../../services/api/visitCalls';
import { showDone } from '../../services/toasts';
import { fullName, timeText, visitRow } from '../../utils/operatorText';
import { UndoVisitDialog } from '../member/UndoDialogs';
import { Row, RowAction } from '../operator/Row';

/** One of the day's visits. It opens the member, and can sign them out or be undone. */
export function VisitRow({ visit, first }) {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);
  const { dialog, open } = useDialog();
  const name = fullName(t, visit);
  const reopening = useChange(() => postVisitReopen(visit.id));
  const signingOut = useChange(() => postVisitClose(visit.id), {
    onSuccess: () => showDone(t('home.signedOut', { name }), () => reopening.mutate()),
  });

  const row = {
    first,
    avatar: true,
    title: name,
    onPress: visit.firstName && (() => navigation.navigate('Member', { id: visit.memberId })),
  };
  if (visit.isTakenBack)
    return <Row {...row} detail={t('home.takenBack', { time: timeText(t, visit.at, timeZone) })} />;

  const actions = (
    <>
      {visit.status === 'open' && (
        <RowAction
          label={t('home.signOut')}
          subject={name}
          busy={signingOut.isPending}
          onPress={() => signingOut.mutate()}
        />
      )}
      <RowAction
        label={t('undo')}
        subject={name}
        onPress={() => open(UndoVisitDialog, { name, visitId: visit.id, date: visit.localDate })}
      />
      {dialog}
    </>
  );
  return <Row {...row} {...visitRow(t, visit, timeZone)} actions={visit.firstName && actions} />;
}
