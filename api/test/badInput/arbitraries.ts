import fc from 'fast-check';
import { encodeCursor } from '../../server/lib/cursor.ts';

/** The number of generated inputs for each field of a sample. */
const RUNS_PER_FIELD = Number(process.env.TEST_RUNS_PER_FIELD ?? 5);

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Stands for an id that exists in the database. Those ids are random, so a seeded generator yields their index. */
class ExistingId {
  constructor(readonly index: number) {}
}

interface Mutation {
  path: string[];
  /** Undefined removes the field. */
  value: unknown;
}

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

const numberArbitrary = fc.oneof(
  fc.constantFrom(
    0,
    -1,
    1,
    0.5,
    90,
    -90,
    180,
    -180,
    2 ** 15,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53,
    2 ** 63,
    1e21,
    Number.MAX_VALUE,
  ),
  fc.constantFrom(Number.MIN_VALUE, -Number.MIN_VALUE, 1e-320, 1e-200, 1e-7),
  fc.double({ noNaN: true }),
  fc.integer(),
);

const textArbitrary = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u0301', '\u200b', '\u{10ffff}', '\uff3c', '\u02bc'),
  fc.constantFrom(
    "'",
    '"',
    '\\',
    '%',
    '100%',
    'a & b:*',
    '{a,b}',
    '${path}',
    'null',
    'NaN',
    '1e999',
    '__proto__',
    'constructor',
  ),
  fc.string({ unit: 'binary' }),
  fc
    .tuple(fc.constantFrom('a', 'a ', '\u{1f420}', '\ufdfa'), fc.constantFrom(60, 200, 500))
    .map(([unit, count]) => unit.repeat(count)),
);

const idArbitrary = fc.oneof(
  fc.uuid(),
  fc.nat(50).map((index) => new ExistingId(index)),
  fc.constantFrom(NIL_UUID, `${NIL_UUID}\n`, `{${NIL_UUID}}`, NIL_UUID.slice(1), NIL_UUID.replace('0', 'g'), 'me'),
);

const timestampArbitrary = fc.oneof(
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '2025-02-30',
    '0000-01-01',
    '2025-02-30T00:00:00Z',
    '2025-01-01T24:00:00Z',
    '2025-01-01T23:59:60Z',
    'infinity',
  ),
  fc.constantFrom(
    '1900-01-01T00:00+14:59',
    '1900-01-01T00:00Z',
    '2999-12-31T23:59:59.999999999Z',
    '2999-12-31T23:59-14:00',
  ),
);

const scalarArbitrary = fc.oneof(numberArbitrary, textArbitrary, timestampArbitrary);

/** Each route's cursor is a sort key, optionally followed by an id. */
const cursorArbitrary = fc
  .oneof(
    fc.tuple(scalarArbitrary, fc.uuid()),
    fc.tuple(fc.nat(3), textArbitrary, fc.uuid()),
    fc.tuple(fc.constantFrom('before', 'after'), numberArbitrary),
    fc.array(scalarArbitrary, { maxLength: 2 }),
  )
  .map(encodeCursor);

const wrongTypeArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], ['a', 'b'], [1, 2], { length: 1e9 }),
  fc
    .constantFrom(
      '{"toString":1,"valueOf":1}',
      '[{"toString":1}]',
      '{"length":{"toString":1}}',
      '{"__proto__":{"a":1}}',
    )
    .map((text) => JSON.parse(text)),
  fc.constantFrom(3, 500).map((depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth))),
  fc.jsonValue({ maxDepth: 2 }),
  scalarArbitrary,
);

/** Values of the sample's own type, which pass the type check and so reach the rules and the database. */
function getSameTypeArbitrary(fieldName: string, sampleValue: unknown): fc.Arbitrary<unknown> {
  if (fieldName === 'cursor') return cursorArbitrary;
  if (typeof sampleValue === 'number') return numberArbitrary;
  if (Array.isArray(sampleValue)) return fc.array(idArbitrary, { maxLength: 3 });
  if (/(^id|Id|Key|^\d)$/.test(fieldName)) return idArbitrary;
  return /^\d{4}-\d\d/.test(String(sampleValue)) ? timestampArbitrary : textArbitrary;
}

/** Every field of `value` at any depth, with its sample value. */
export function listFields(value: unknown, parentPath: string[] = []): Mutation[] {
  return Object.entries(isContainer(value) ? value : {}).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, value: child }, ...listFields(child, path)];
  });
}

/** Replaces one or, less often, two of `fields`. */
export function createMutationsArbitrary(fields: Mutation[]): fc.Arbitrary<Mutation[]> {
  const mutation = fc.oneof(
    ...fields.map(({ path, value }) =>
      fc.record({
        path: fc.constant(path),
        value: fc.oneof(getSameTypeArbitrary(path.at(-1)!, value), wrongTypeArbitrary),
      }),
    ),
  );
  return fc.oneof({ arbitrary: fc.tuple(mutation), weight: 3 }, fc.tuple(mutation, mutation));
}

export function applyMutations<Sample>(sample: Sample, mutations: Mutation[], existingIds: string[]): Sample {
  function resolveIds(value: unknown): unknown {
    if (value instanceof ExistingId) return existingIds[value.index % existingIds.length];
    return Array.isArray(value) ? value.map(resolveIds) : value;
  }

  function replaceField(parent: unknown, [key, ...childPath]: string[], value: unknown): unknown {
    if (key === undefined) return resolveIds(value);
    if (!isContainer(parent)) return parent;
    return Object.assign(Array.isArray(parent) ? [...parent] : { ...parent }, {
      [key]: replaceField(parent[key], childPath, value),
    });
  }

  return mutations.reduce((result, { path, value }) => replaceField(result, path, value) as Sample, sample);
}

/** `propertyIndex` gives each property its own sequence of values. */
export function getRunParameters(fieldCount: number, propertyIndex = 0) {
  const seed = (fc.readConfigureGlobal().seed ?? 0) + propertyIndex;
  return { seed, numRuns: Math.ceil(fieldCount * RUNS_PER_FIELD), unbiased: true, endOnFailure: true };
}
