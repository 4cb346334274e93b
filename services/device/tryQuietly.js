/** Runs a request that the device is free to refuse, and resolves to whether it was granted. */
export async function tryQuietly(request) {
  try {
    await request();
    return true;
  } catch {
    return false;
  }
}
