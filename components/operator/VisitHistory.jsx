import { View } from 'react-native';
import { useVisitHistory } from '../../hooks/operator/useMemberRecord';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { longDate, visitRow } from '../../utils/operatorText';
import { AppText } from '../common/AppText';
import { LoadState, ShowMore } from './LoadState';
import { Row } from './Row';
import { Section } from './Section';

export function VisitHistory({ memberId }) {
  const t = useOperatorTexts();
  const { visits, timeZone } = useVisitHistory(memberId);
  const isEmpty = visits.rows.length === 0 && !visits.loading && !visits.failure;
  return (
    <Section title={t('member.history')}>
      <View>
        {isEmpty && <AppText soft>{t('member.noHistory')}</AppText>}
        {visits.rows.map((visit) => (
          <Row
            key={visit.id}
            title={longDate(t, visit.localDate)}
            {...visitRow(t, visit, timeZone)}
          />
        ))}
        <LoadState {...visits} />
        <ShowMore {...visits} />
      </View>
    </Section>
  );
}
