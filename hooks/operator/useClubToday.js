import { useSelector } from 'react-redux';
import { clubDate } from '../../domain/calendar.js';
import { selectTimeZone } from '../../redux/slices/club';
import { serverNow } from '../../services/clock';
import { useClockValue } from '../useClockValue';

export function useClubToday() {
  const timeZone = useSelector(selectTimeZone);
  return useClockValue(() => clubDate(serverNow(), timeZone));
}
