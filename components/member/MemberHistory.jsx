import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useDialog } from '../../hooks/operator/useDialog';
import { useHistory, useVisitsBeforeHistory } from '../../hooks/operator/useMemberRecord';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectTimeZone } from '../../redux/slices/club';
import { historyDays } from '../../utils/historyText';
import { dayText, longDate, visitRow } from '../../utils/operatorText';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { LoadState, ShowMore } from '../operator/LoadState';
import { Row, RowAction } from '../operator/Row';
import { Section } from '../operator/Section';
import { UndoSaleDialog, UndoVisitDialog } from './UndoDialogs';

function Group({ title, children }) {
  return (
    <View>
      <AppText as="note" soft heading={3}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Visits from before the server kept histories. They have no entry, but can be undone. */
function VisitsBeforeHistory({ memberId, undoAction }) {
  const t = useOperatorTexts();
  const timeZone = useSelector(selectTimeZone);
  const visits = useVisitsBeforeHistory(memberId);
  if (visits.rows.length === 0) return null;
  return (
    <Group title={t('history.earlierVisits')}>
      {visits.rows.map(({ id, localDate, ...visit }, place) => {
        const title = longDate(t, localDate);
        return (
          <Row
            key={id}
            first={place === 0}
            title={title}
            {...visitRow(t, visit, timeZone)}
            actions={undoAction(title, { visitId: id, visitDate: localDate })}
          />
        );
      })}
      <ShowMore {...visits} />
    </Group>
  );
}

/** Every change to a member's balance, by day. A visit or a sale that stands can be undone. */
export function MemberHistory({ member }) {
  const t = useOperatorTexts();
  const timeZone = useSelector(selectTimeZone);
  const today = useClubToday();
  const history = useHistory(member.id);
  const { dialog, open } = useDialog();
  const name = member.firstName;

  const undoAction = (subject, { saleId, sale, visitId, visitDate: date }) => (
    <RowAction
      label={t('undo')}
      subject={subject}
      onPress={() =>
        saleId
          ? open(UndoSaleDialog, { name, saleId, sale })
          : open(UndoVisitDialog, { name, visitId, date })
      }
    />
  );

  return (
    <Section title={t('history.title')}>
      {history.rows.length === 1 && (
        <Callout quiet as="plain" tone="brand" icon="time-outline" text={t('history.empty')} />
      )}
      {historyDays(t, history.rows, timeZone).map(({ date, lines }) => (
        <Group key={lines.at(-1).entry.id} title={dayText(t, date, today)}>
          {lines.map(({ entry, title, detail, canUndo, wasUndone }, place) => (
            <Row
              key={entry.id}
              first={place === 0}
              title={title}
              detail={detail || undefined}
              tag={wasUndone && { text: t('history.undone') }}
              actions={canUndo && undoAction(title, entry)}
            />
          ))}
        </Group>
      ))}
      {history.rows.at(-1)?.kind === 'opening' && (
        <VisitsBeforeHistory memberId={member.id} undoAction={undoAction} />
      )}
      <LoadState {...history} />
      <ShowMore {...history} />
      {dialog}
    </Section>
  );
}
