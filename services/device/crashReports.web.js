// @bugsnag/expo runs only in the installed app.
export function startCrashReports() {}
export function setCrashClub() {}
export function reportCrash() {}
