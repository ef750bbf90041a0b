import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPositionInput, refinePositionErrors, toPositionPayload } from './positionForm';

test('an unedited position is saved unchanged', () => {
  const degreesArbitrary = fc
    .integer()
    .map((value) => value / 24_000_001)
    .filter((value) => Math.abs(value) > 1e-6);
  fc.assert(
    fc.property(fc.record({ lat: degreesArbitrary, lng: degreesArbitrary }), (position) => {
      expect(toPositionPayload(formatPositionInput(position))).toEqual(position);
    }),
  );
});

test('refinePositionErrors names the cause on the position field', () => {
  const fieldErrors = { lat: { code: 'not_a_number' }, name: { code: 'required' } };
  expect(refinePositionErrors(fieldErrors, { position: '91, 10' })).toEqual({
    name: { code: 'required' },
    position: { code: 'coordinates_latitude' },
  });
  expect(refinePositionErrors(fieldErrors, { position: ' ' }).position).toEqual({ code: 'position_required' });
});
