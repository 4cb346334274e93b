import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatStoredPhone } from '../../domain/phone.js';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectClub } from '../../redux/slices/club';
import { expiryText, fullName } from '../../utils/operatorText';
import { ShowMore } from '../operator/LoadState';
import { Row } from '../operator/Row';
import { Section } from '../operator/Section';

const SKIPPED_AT_A_TIME = 25;

/** The first members of a file, as they will be saved. */
export function FirstMembers({ members }) {
  const t = useOperatorTexts();
  const { region } = useSelector(selectClub);
  const today = useClubToday();
  return (
    <Section title={t('import.firstMembers')}>
      <View>
        {members.map((member, place) => (
          <Row
            key={member.phoneE164}
            first={place === 0}
            title={fullName(t, member)}
            detail={[
              t('import.greetedAs', { name: member.firstName }),
              formatStoredPhone(member.phoneE164, region),
              expiryText(t, member.expiresOn, today),
            ].join(' · ')}
            tag={{ text: t('members.left', { count: member.visitsRemaining }) }}
          />
        ))}
      </View>
    </Section>
  );
}

export function SkippedRows({ skipped }) {
  const t = useOperatorTexts();
  const [most, setMost] = useState(SKIPPED_AT_A_TIME);
  return (
    <Section title={t('import.skipped', { count: skipped.length })}>
      <View>
        {skipped.slice(0, most).map(({ row, reason, value, ...names }, place) => (
          <Row
            key={row}
            first={place === 0}
            title={[t('import.row', { row }), names.firstName && fullName(t, names)]
              .filter(Boolean)
              .join(' · ')}
            detail={[t(`import.reasons.${reason}`), value].filter(Boolean).join(': ')}
          />
        ))}
      </View>
      <ShowMore more={skipped.length > most && (() => setMost(4 * most))} />
    </Section>
  );
}
