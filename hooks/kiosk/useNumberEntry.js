import { useSelector } from 'react-redux';
import { formatTypedPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { selectOnline } from '../../redux/slices/link';
import { useTexts } from '../useTexts';

/** Offline is said before the member types, yet Submit still tries: the banner may be wrong. */
export function useNumberEntry({ typed, notice, busy }) {
  const t = useTexts();
  const region = useSelector(selectClub)?.region;
  const online = useSelector(selectOnline);
  const shown = notice ?? (online || busy ? null : 'offline');
  return { number: formatTypedPhone(typed, region), notice: shown && t(`notice.${shown}`) };
}
