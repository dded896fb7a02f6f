import fc from 'fast-check';

/** Values that pass a careless check and then fail in PostgreSQL, `Date` or a property lookup. */
export const EDGE_VALUES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: null }, { length: 1 }],
  ...[0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀', 'x'.repeat(399), 'x'.repeat(5000)],
  ...['%', '_', '\\', "'", '"', '{', ':*&|!(', '../a', 'a\r\nb', 'NaN', 'Infinity', '0x10'],
  ...['__proto__', 'constructor', '00000000-0000-0000-0000-000000000000'],
  ...['2025-02-30', '0000-00-00', '1900-01-01', '2999-12-31', '9999-12-31', '24:00', '+23:59'],
  ...['2025-02-30T12:00:00Z', '2025-01-06T23:59:60Z', '2025-01-06T12:00:00+23:59'],
  ...['1900-01-01T00:00:00+14:00', '1900-01-02T00:00:00Z', '2999-12-31T23:59:59-12:00'],
];

/** Returns the key path of each value inside `value`, at any depth. */
export function listPaths(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `value` with `replacement` at the key path. */
export function replaceValue(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const child = replaceValue(value[key], remainingKeys, replacement);
  return Array.isArray(value) ? value.with(key, child) : { ...value, [key]: child };
}

/** Truncates or extends a valid id, cursor, token or file, or changes its letter case. */
function listNearValidValues(value) {
  if (Buffer.isBuffer(value)) return [0, 8, 100, -8].map((end) => value.subarray(0, end));
  if (typeof value !== 'string') return [[value], JSON.stringify(value)];
  return [value.slice(0, -1), value.toUpperCase(), `${value}\0`, `${value}99999999999`];
}

/** Generates copies of `validValue` in which the value at one of `paths` is malformed. */
export function createMalformedArbitrary(validValue, paths) {
  return fc.constantFrom(...paths).chain((path) => {
    const originalValue = path.reduce((parent, key) => parent[key], validValue);
    return fc
      .oneof(
        { weight: 6, arbitrary: fc.constantFrom(...EDGE_VALUES) },
        { weight: 3, arbitrary: fc.constantFrom(...listNearValidValues(originalValue)) },
        { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary' }) },
      )
      .map((replacement) => replaceValue(validValue, path, replacement));
  });
}
