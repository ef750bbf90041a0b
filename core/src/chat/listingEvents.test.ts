import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getListingEvents, type SaleState } from './listingEvents.ts';

const saleStateArbitrary = fc.record<SaleState>({
  status: fc.constantFrom('available', 'reserved', 'sold', 'removed'),
  priceCents: fc.constantFrom(0, 15_000),
  currency: fc.constantFrom('EUR', 'JPY'),
  buyerId: fc.constantFrom(null, 'first', 'second'),
});

test('gives an uninvolved buyer the same events whoever the winner is', () => {
  fc.assert(
    fc.property(saleStateArbitrary, saleStateArbitrary, (previous, current) => {
      expect(getListingEvents(previous, current, 'third')).toEqual(
        getListingEvents({ ...previous, buyerId: null }, { ...current, buyerId: null }, 'third'),
      );
    }),
  );
});

test('gives no event for an unchanged sale', () => {
  fc.assert(
    fc.property(saleStateArbitrary, (state) => void expect(getListingEvents(state, state, 'first')).toEqual([])),
  );
});

test('tells both buyers when a sale moves from one to the other', () => {
  const previous: SaleState = { status: 'sold', priceCents: 100, currency: 'EUR', buyerId: 'first' };
  const current = { ...previous, buyerId: 'second' };
  expect(getListingEvents(previous, current, 'first')).toEqual([
    { type: 'status_changed', status: 'sold', isForBuyer: false },
  ]);
  expect(getListingEvents(previous, current, 'second')).toEqual([
    { type: 'status_changed', status: 'sold', isForBuyer: true },
  ]);
});
