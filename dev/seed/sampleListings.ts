import type { ListingInput } from '@shotline/core/listings/schemas';
import type { SaleStatus } from '@shotline/core/listings/types';
import type { SampleMemberName } from './members.ts';

type SellerDefaults = Pick<ListingInput, 'lat' | 'lng' | 'countryCode' | 'locality' | 'currency'>;

export interface SampleListing extends Omit<ListingInput, 'photoKeys' | keyof SellerDefaults> {
  sellerName: keyof typeof SELLER_DEFAULTS;
  /** The backdrop hue, then one icon name for each photo. */
  pictures: [number, ...string[]];
  previousPriceCents?: number;
  status?: SaleStatus;
}

export const SELLER_DEFAULTS = {
  diver: { lat: 35.92, lng: 14.49, countryCode: 'MT', locality: "St Julian's", currency: 'EUR' },
  kenji: { lat: 35.91, lng: 14.5, countryCode: 'MT', locality: 'Sliema', currency: 'EUR' },
  owner: { lat: 36.07, lng: 14.26, countryCode: 'MT', locality: 'Marsalforn', currency: 'EUR' },
  pro: { lat: 27.91, lng: 34.33, countryCode: 'EG', locality: 'Sharm El Sheikh', currency: 'EUR' },
  chloe: { lat: 43.28, lng: 5.37, countryCode: 'FR', locality: 'Marseille', currency: 'EUR' },
  wayan: { lat: -8.28, lng: 115.59, countryCode: 'ID', locality: 'Tulamben', currency: 'IDR' },
  tom: { lat: 50.37, lng: -4.14, countryCode: 'GB', locality: 'Plymouth', currency: 'GBP' },
} satisfies Partial<Record<SampleMemberName, SellerDefaults>>;

function getPastMonth(ageMonths: number): string {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - ageMonths)).toISOString().slice(0, 7);
}

/** Newest first. */
export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    title: 'Steel 12 L twin set',
    sellerName: 'kenji',
    category: 'tank',
    brand: 'Faber',
    condition: 'good',
    priceCents: 15_000,
    previousPriceCents: 18_000,
    description:
      'With isolation manifold and stainless bands. No rust inside, a few paint chips. I have moved to sidemount.',
    gearAttributes: {
      volumeL: 12,
      material: 'steel',
      workingPressureBar: 232,
      valve: 'din',
      lastHydroTest: getPastMonth(10),
    },
    pictures: [200, 'scuba-tanks', 'valve'],
  },
  {
    title: 'Open-heel fins, M',
    sellerName: 'diver',
    category: 'fins',
    brand: 'Mares',
    condition: 'like_new',
    priceCents: 4500,
    description: 'Avanti Quattro with bungee straps. Six dives only: too tight over my new boots.',
    gearAttributes: { size: 'M', heel: 'open_heel' },
    pictures: [25, 'swimfins'],
  },
  {
    title: 'Low-volume mask',
    sellerName: 'owner',
    category: 'mask',
    condition: 'fair',
    priceCents: 0,
    description: 'The skirt has yellowed but still seals. Free with its snorkel to anyone starting out.',
    gearAttributes: { hasPrescription: false },
    pictures: [145, 'scuba-mask'],
  },
  {
    title: 'TG-6 with housing',
    sellerName: 'pro',
    category: 'camera',
    brand: 'Olympus',
    condition: 'good',
    priceCents: 32_000,
    status: 'sold',
    description: 'Never flooded. Two batteries, a charger and a spare O-ring.',
    gearAttributes: { depthRatingM: 45 },
    pictures: [260, 'photo-camera'],
  },
  {
    title: 'Détendeur Scubapro MK25',
    sellerName: 'chloe',
    category: 'regulator',
    brand: 'Scubapro',
    condition: 'good',
    priceCents: 34_000,
    description: 'MK25 EVO with S600, octopus and pressure gauge. About 110 dives; the service invoice is included.',
    gearAttributes: { valve: 'din', lastService: getPastMonth(4), isColdWater: true },
    pictures: [355, 'valve', 'speedometer'],
  },
  {
    title: 'Suunto D5',
    sellerName: 'kenji',
    category: 'computer',
    brand: 'Suunto',
    condition: 'like_new',
    priceCents: 29_000,
    status: 'reserved',
    description: 'Screen guard on from day one. Box and cable, no transmitter.',
    gearAttributes: { batteryType: 'rechargeable', hasAirIntegration: true },
    pictures: [185, 'watch'],
  },
  {
    title: 'Travel BCD, size S',
    sellerName: 'chloe',
    category: 'bcd',
    brand: 'Cressi',
    condition: 'good',
    priceCents: 14_000,
    description: 'Folds into hand luggage. Both weight pockets included; holds air overnight.',
    gearAttributes: { size: 'S', style: 'jacket' },
    pictures: [48, 'life-jacket'],
  },
  {
    title: 'Hooded semi-dry, 7 mm',
    sellerName: 'tom',
    category: 'suit',
    brand: 'Fourth Element',
    condition: 'good',
    priceCents: 16_500,
    description: 'Warm enough for two dives in the Channel in May. One neat repair on the left knee.',
    gearAttributes: { suitType: 'semi_dry', size: 'L', thicknessMm: 7 },
    pictures: [220, 'hoodie'],
  },
  {
    title: 'Dive torch, 1200 lm',
    sellerName: 'diver',
    category: 'other',
    condition: 'good',
    priceCents: 3999,
    description: 'Narrow beam, good for wrecks. Battery, charger and hand mount.',
    pictures: [95, 'flashlight'],
  },
  {
    title: 'Wing with steel backplate',
    sellerName: 'kenji',
    category: 'bcd',
    condition: 'good',
    priceCents: 26_000,
    description: '18 kg of lift for twins, with new webbing last spring.',
    gearAttributes: { style: 'wing' },
    pictures: [310, 'kevlar-vest'],
  },
  {
    title: 'Apeks XTX50 set',
    sellerName: 'owner',
    category: 'regulator',
    brand: 'Apeks',
    condition: 'fair',
    priceCents: 19_000,
    description: 'From our school stock: scratched, but it breathes beautifully.',
    gearAttributes: { valve: 'yoke', lastService: getPastMonth(2) },
    pictures: [165, 'speedometer'],
  },
  {
    title: 'Full-foot fins, 42-43',
    sellerName: 'wayan',
    category: 'fins',
    condition: 'good',
    priceCents: 45_000_000,
    description: 'Soft rubber, easy on the legs. Collect from the Liberty car park.',
    gearAttributes: { size: '42-43', heel: 'full_foot' },
    pictures: [280, 'swimfins'],
  },
  {
    title: 'Wrist compass',
    sellerName: 'pro',
    category: 'other',
    condition: 'new',
    priceCents: 4000,
    description: 'An unused gift, with a bungee mount.',
    pictures: [15, 'compass'],
  },
  {
    title: 'Wreck reel, 60 m',
    sellerName: 'tom',
    category: 'other',
    condition: 'like_new',
    priceCents: 3500,
    description: 'Ratchet reel with fresh line and a bolt snap.',
    pictures: [205, 'film-spool'],
  },
  {
    title: 'Mesh gear bag',
    sellerName: 'diver',
    category: 'other',
    condition: 'good',
    priceCents: 1500,
    status: 'reserved',
    description: 'Takes a full set of gear and drains on the boat.',
    pictures: [130, 'duffel-bag'],
  },
  {
    title: 'Mares Puck Pro',
    sellerName: 'diver',
    category: 'computer',
    condition: 'good',
    priceCents: 9000,
    status: 'sold',
    description: 'My first computer. Nitrox mode, new battery.',
    gearAttributes: { batteryType: 'user_replaceable' },
    pictures: [40, 'watch'],
  },
];
