// The installed app is updated by installing a new build.
export function watchForUpdate() {}
export function applyWaitingUpdate() {}
