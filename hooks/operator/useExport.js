import { getExport } from '../../services/api/fileCalls';
import { saveCsv } from '../../services/device/files';
import { withSystemPicker } from '../../services/kioskLock';
import { useChange } from './useChange';
import { useClubToday } from './useClubToday';
import { useOperatorTexts } from './useOperatorTexts';

/** A mutation that downloads the club's members, visits or history. */
export function useExport(name) {
  const t = useOperatorTexts();
  const today = useClubToday();
  return useChange(async () => {
    // Decoding drops the byte order mark, without which Excel garbles accents.
    const text = (await getExport(name, t.language)).replace(/^\ufeff?/, '\ufeff');
    await withSystemPicker(() => saveCsv(`${name}-${today}.csv`, text));
  });
}
