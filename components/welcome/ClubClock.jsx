import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useMinute } from '../../hooks/useMinute';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { selectTimeZone } from '../../redux/slices/club';
import { clubTimeText } from '../../utils/dateText';
import { AppText } from '../common/AppText';

const useStyles = themedStyles(({ scale }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: scale(20),
  },
}));

export function ClubClock() {
  const t = useTexts();
  const timeZone = useSelector(selectTimeZone);
  const { startedAt } = useMinute();
  const [time, day] = ['time', 'day'].map((style) =>
    clubTimeText(style, startedAt, timeZone, t.locale),
  );
  return (
    <View style={useStyles().line}>
      <AppText as="heading">{time}</AppText>
      <AppText as="detail" soft>
        {day[0].toUpperCase() + day.slice(1)}
      </AppText>
    </View>
  );
}
