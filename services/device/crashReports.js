import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

let started = false;
let club = null;

// A message can quote anything, a member's name or number included, and its lines can be taken
// for stack frames. So an error is reported as its class and its places in the code.
function withoutItsText({ errorClass, errorMessage, type, stacktrace }) {
  const isCode = ({ file, lineNumber }) => lineNumber >= 0 && file && !errorMessage.includes(file);
  return {
    errorClass: /^[A-Za-z]*Error$/.test(errorClass) ? errorClass : 'Error',
    errorMessage: '',
    type,
    stacktrace: stacktrace.filter(isCode),
  };
}

function rebuild(event) {
  event.errors = event.errors.map(withoutItsText);
  event.app = { version: event.app.version, releaseStage: event.app.releaseStage };
  event.device = {};
  event.context = undefined;
  event.breadcrumbs = [];
  event.setUser();
  Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
  if (club) event.addMetadata('club', { id: club });
}

/**
 * Sends unhandled errors to Bugsnag if the app was built with a key. Call it after
 * `NetInfo.configure`: Bugsnag subscribes to NetInfo, and configuring cuts off subscribers.
 */
export function startCrashReports() {
  const apiKey = Constants.expoConfig.extra.bugsnag?.apiKey;
  if (!apiKey || started) return;
  Bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: [], logger: null });
  // Added after the start, so that it runs after Bugsnag's own plugins have had their say.
  Bugsnag.addOnError(rebuild);
  started = true;
}

export function setCrashClub(clubId) {
  club = clubId;
}

/** Reports an error that an error boundary caught. */
export function reportCrash(error) {
  if (started) Bugsnag.notify(error);
}
