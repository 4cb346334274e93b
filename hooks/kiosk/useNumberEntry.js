import { useSelector } from 'react-redux';
import { formatTypedPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/connection';
import { useTexts } from '../useTexts';

/**
 * The pad's number and notice. While offline the notice shows before the member types, but Submit
 * still works, because the server may be back.
 */
export function useNumberEntry({ typed, notice, busy }) {
  const t = useTexts();
  const region = useSelector(selectClub)?.region;
  const online = useSelector(selectOnline);
  const shown = notice ?? (online || busy ? null : 'offline');
  return { number: formatTypedPhone(typed, region), notice: shown && t(`notice.${shown}`) };
}
