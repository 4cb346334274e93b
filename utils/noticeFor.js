/** The key of what a member is told about a failed call. */
export const noticeFor = (failure) => (failure.kind === 'unreachable' ? 'offline' : 'trouble');
