import type { FieldErrors } from '@shotline/core/common/errors';
import type { ListingInput } from '@shotline/core/listings/schemas';
import type { Listing, ListingCondition } from '@shotline/core/listings/types';
import type { Photo } from '@shotline/core/media/photos';
import { getDefaultCurrency } from '@shotline/core/money/currencies';
import { formatPriceInput, parsePrice } from '@shotline/core/money/money';
import type { UnitSystem } from '@shotline/core/units/units';
import { formatPositionInput, refinePositionErrors, toPositionPayload } from '@/features/map/positionForm';
import { findGearFactErrors, toGearAttributes, toGearFactValues, type GearFactValues } from './gearFactForm';
import { refinePriceErrors } from './priceForm';

export interface ListingFormValues extends GearFactValues {
  photoKeys: Photo[];
  title: string;
  brand: string;
  condition: ListingCondition | null;
  description: string;
  priceCents: string;
  currency: string;
  position: string;
  locality: string;
  countryCode: string | null;
}

export function toListingFormValues(
  listing: Listing | undefined,
  homeCountryCode: string | null,
  unitSystem: UnitSystem,
): ListingFormValues {
  const currency = listing?.currency ?? getDefaultCurrency(homeCountryCode);
  return {
    ...toGearFactValues(listing?.category ?? null, listing?.gearAttributes ?? {}, unitSystem),
    photoKeys: listing?.photos ?? [],
    title: listing?.title ?? '',
    brand: listing?.brand ?? '',
    condition: listing?.condition ?? null,
    description: listing?.description ?? '',
    priceCents: formatPriceInput(listing?.priceCents, currency),
    currency,
    position: formatPositionInput(listing ?? null),
    locality: listing?.locality ?? '',
    countryCode: listing?.countryCode ?? homeCountryCode,
  };
}

/** The result is a valid ListingInput only after it has passed listingInputSchema. */
export function toListingInput(values: ListingFormValues): ListingInput {
  const { category, condition, currency, countryCode } = values;
  return {
    photoKeys: values.photoKeys.map((photo) => photo.storageKey),
    title: values.title.trim(),
    category,
    brand: values.brand.trim() || null,
    condition,
    description: values.description.trim(),
    gearAttributes: toGearAttributes(values),
    priceCents: parsePrice(values.priceCents, currency),
    currency,
    ...toPositionPayload(values.position),
    locality: values.locality.trim() || null,
    countryCode,
  } as ListingInput;
}

export function refineListingErrors(fieldErrors: FieldErrors, values: ListingFormValues): FieldErrors {
  return {
    ...refinePositionErrors(refinePriceErrors(fieldErrors, values), values),
    ...findGearFactErrors(values),
    ...(values.photoKeys.length === 0 && { photoKeys: { code: 'listing_photo_required' } }),
  };
}
