import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { regionOfPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { ignoreApiError } from '../../services/background';
import { refreshClub, saveClub } from '../../services/clubSettings';
import { deviceCurrency, deviceTimeZone } from '../../services/device/deviceLocale';
import { currentSession } from '../../services/session';
import { showFailure } from '../../services/toasts';
import {
  blankClubTexts,
  changedTerms,
  clubFrom,
  clubSchema,
  clubTexts,
} from '../../utils/forms/clubForm';
import { changedFields } from '../../utils/forms/rules';
import { useOperatorTexts } from './useOperatorTexts';
import { useUnsavedGuard } from './useUnsavedGuard';
import { useValidatedForm } from './useValidatedForm';

function startingTexts() {
  const region = regionOfPhone(currentSession().operatorPhone);
  return blankClubTexts({ region, timeZone: deviceTimeZone(), currency: deviceCurrency(region) });
}

/** Sends only what was edited. A package goes whole, so its other terms are read afresh. */
async function saveEdits(opened, { package: terms, ...edited }) {
  const changes = changedFields(opened, edited);
  const newTerms = changedTerms(opened.package, terms);
  if (Object.keys(newTerms).length > 0) {
    changes.package = { ...(await refreshClub()).package, ...newTerms };
  }
  await saveClub(changes);
}

/** Club setup while there is no club, and Settings once there is. */
export function useClubForm() {
  const t = useOperatorTexts();
  const [opened] = useState(useSelector(selectClub));
  const [texts] = useState(() => (opened ? clubTexts(opened) : startingTexts()));

  const form = useValidatedForm({ texts, schema: clubSchema(t, texts.timeZone), send });
  const guard = useUnsavedGuard(form.dirty);

  async function setUp(fields) {
    const club = await saveClub({ ...fields, onlyIfNew: true });
    const isAnother =
      club.name !== fields.name ||
      Object.keys(changedTerms(club.package, fields.package)).length > 0;
    if (isAnother) showFailure(t('club.alreadySetUp'));
  }

  async function send(values) {
    if (!opened) return setUp(clubFrom(values));
    await saveEdits(opened, clubFrom(values));
    guard.finish(t('club.saved'));
  }

  // Another device may have set the club up since this one signed in.
  useEffect(() => {
    if (!opened) refreshClub().catch(ignoreApiError);
  }, [opened]);

  return {
    form,
    isSetup: !opened,
    ownZones: [texts.timeZone, deviceTimeZone()],
    discardDialog: guard.dialog,
    guarded: guard.guarded,
  };
}
