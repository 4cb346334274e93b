const PRIVATE_IPV4 = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;

/** Loopback, link-local and IPv6's private addresses, and the names that only a local network answers. */
const OTHER_LOCAL =
  /^((127\.\d+|169\.254)\.\d+\.\d+|\[(::1|f[cd][\da-f]{2}:.*)\]|[\w-]+|.+\.local)$/;

export const isPrivateIpv4 = (address) => PRIVATE_IPV4.test(address);

/** Whether no other device can reach this address. */
export const isThisComputerOnly = (url) =>
  /^(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/.test(new URL(url).hostname);

const isLocal = (hostname) => isPrivateIpv4(hostname) || OTHER_LOCAL.test(hostname);

/**
 * Reads a server's address as people type it, and gives `{ url }` or `{ problem }`: 'unreadable', or
 * 'insecure' for plain HTTP beyond the local network, where anyone on the way could read the tokens.
 */
export function readServerUrl(text) {
  const typed = text.trim();
  const hasScheme = typed.includes('://');
  try {
    const { protocol, hostname, origin, username } = new URL(
      hasScheme ? typed : `https://${typed}`,
    );
    if (!/^https?:$/.test(protocol) || username) return { problem: 'unreadable' };
    if (isLocal(hostname)) return { url: hasScheme ? origin : new URL(`http://${typed}`).origin };
    return protocol === 'http:' ? { problem: 'insecure' } : { url: origin };
  } catch {
    return { problem: 'unreadable' };
  }
}
