// Damage at any depth of what a tablet stores, where JSON holds JSON as text.
import fc from 'fast-check';
import { readJson } from '../utils/readJson';

const isBranch = (value) => typeof value === 'object' && value !== null;

function pathsIn(value) {
  const inner = typeof value === 'string' ? readJson(value) : null;
  if (inner !== null) return [[], ...pathsIn(inner).map((path) => ['json', ...path])];
  const children = isBranch(value) ? Object.entries(value) : [];
  return [[], ...children.flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))];
}

function replaced(value, [key, ...rest], change) {
  if (key === undefined) return change(value);
  if (key === 'json') return JSON.stringify(replaced(readJson(value), rest, change));
  if (!isBranch(value)) return value;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, change) });
}

const ODD = [undefined, null, true, '', '7', -1, 0.001, 1e300, [], [null], {}, { toString: 1 }];

/** One or two harms to `{ storage, keychain }`: a value replaced, or a text cut short. */
export function anyDamage({ storage, keychain }) {
  const paths = pathsIn({ storage, keychain }).filter(({ length }) => length > 1);
  const harm = fc.oneof(
    { weight: 4, arbitrary: fc.record({ put: fc.constantFrom(...ODD) }) },
    fc.record({ put: fc.jsonValue({ maxDepth: 2 }) }),
    fc.record({ cutAt: fc.nat(60) }),
  );
  return fc.array(fc.tuple(fc.constantFrom(...paths), harm), { minLength: 1, maxLength: 2 });
}

export function damaged(stored, damage) {
  const harmed =
    ({ put, cutAt }, isWholeText) =>
    (value) => {
      if (cutAt !== undefined) return typeof value === 'string' ? value.slice(0, cutAt) : value;
      return isWholeText ? JSON.stringify(put) : put;
    };
  return damage.reduce(
    (result, [path, harm]) => replaced(result, path, harmed(harm, path.length === 2)),
    stored,
  );
}
