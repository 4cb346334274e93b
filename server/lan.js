import { networkInterfaces } from 'node:os';
import { isPrivateIpv4 } from '../domain/serverUrl.js';

/** The usual names of the interfaces that containers, virtual machines and VPNs add. */
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|tun|tap|utun|wg|zt|tailscale)/i;

/**
 * The server's addresses on private networks, the likeliest to be the club's first. They are read
 * afresh each time, since a router can give the computer another.
 */
export function lanUrls(app) {
  return Object.entries(networkInterfaces())
    .sort(([a], [b]) => VIRTUAL.test(a) - VIRTUAL.test(b))
    .flatMap(([, addresses]) => addresses.map(({ address }) => address))
    .filter(isPrivateIpv4)
    .map((address) => `http://${address}:${app.server.address().port}`);
}
