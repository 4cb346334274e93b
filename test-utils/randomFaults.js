import fc from 'fast-check';
import { FATE } from './network';

const PLAIN = [
  'requestLost',
  'replyLost',
  'noNetwork',
  'resetAfterCommit',
  'badGateway',
  'badGatewayAfterCommit',
  'cutShort',
];

export const anyDelay = fc.oneof(fc.nat(100), fc.nat(3000), fc.nat(15_000));

/** A fate as data, `[name, argument]`, so that a failing schedule prints in full. */
export const anyFate = fc.oneof(
  { weight: 3, arbitrary: fc.constant(['delivered']) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...PLAIN)) },
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constantFrom('slowRequest', 'slowReply', 'duplicated'), anyDelay),
  },
  { weight: 1, arbitrary: fc.tuple(fc.constant('portal'), fc.constantFrom(200, 302, 404, 511)) },
);

export const fateOf = ([name, ...rest]) => (rest.length ? FATE[name](...rest) : FATE[name]);
