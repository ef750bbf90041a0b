import type { Visibility } from '@shotline/core/common/visibility';
import type { SampleMemberName } from './members.ts';

interface SampleRegion {
  utcOffsetMin: number;
  /** January first. */
  monthlyWaterTempsC: number[];
}

const RED_SEA = { utcOffsetMin: 120, monthlyWaterTempsC: [23, 22, 22, 23, 25, 26, 28, 29, 28, 27, 26, 24] };
const MALTA = { utcOffsetMin: 60, monthlyWaterTempsC: [16, 15, 15, 16, 18, 21, 24, 26, 25, 23, 21, 18] };
const BALI = { utcOffsetMin: 480, monthlyWaterTempsC: [29, 29, 29, 29, 28, 27, 26, 25, 26, 27, 28, 29] };

export const SITE_REGIONS = {
  'Shark Reef': RED_SEA,
  'Jackson Reef': RED_SEA,
  'Ras Katy': RED_SEA,
  Temple: RED_SEA,
  'SS Thistlegorm': RED_SEA,
  'Blue Hole Gozo': MALTA,
  'Um El Faroud': MALTA,
  P29: MALTA,
  'Santa Maria Caves': MALTA,
  'USAT Liberty': BALI,
  'Manta Point': BALI,
} satisfies Record<string, SampleRegion>;

export interface SampleDive {
  ownerName: SampleMemberName;
  siteName: keyof typeof SITE_REGIONS;
  daysAgo: number;
  time: string;
  maxDepthM: number;
  durationMin: number;
  notes?: string;
  /** Defaults to public. */
  visibility?: Visibility;
  isShared?: boolean;
  iconNames?: string[];
  speciesNames?: string[];
  buddyNames?: string[];
  acceptedBuddies?: SampleMemberName[];
  pendingBuddies?: SampleMemberName[];
}

type DiveSummary = [SampleDive['siteName'], daysAgo: number, time: string, maxDepthM: number, durationMin: number];

function defineDive(
  ownerName: SampleMemberName,
  [siteName, daysAgo, time, maxDepthM, durationMin]: DiveSummary,
  details: Partial<SampleDive> = {},
): SampleDive {
  return { ownerName, siteName, daysAgo, time, maxDepthM, durationMin, ...details };
}

const DIVER_DIVES = [
  defineDive('diver', ['Shark Reef', 3, '14:10', 24, 52], {
    notes: 'Drifted along the wall inside a cloud of anthias. A Napoleon wrasse followed us all the way to Yolanda.',
    isShared: true,
    iconNames: ['shark', 'tropical-fish', 'coral'],
    speciesNames: ['Napoleon wrasse', 'Sea goldie', 'Giant moray'],
    acceptedBuddies: ['pro', 'kenji'],
  }),
  defineDive('diver', ['Jackson Reef', 4, '09:30', 27.5, 48], {
    notes: 'Strong current on the corner. A hawksbill was feeding on the soft coral at 12 m.',
    iconNames: ['sea-turtle'],
    speciesNames: ['Hawksbill turtle', 'Sea goldie'],
    acceptedBuddies: ['kenji'],
    pendingBuddies: ['chloe'],
  }),
  defineDive('diver', ['Ras Katy', 5, '19:05', 14.2, 61], {
    notes: 'Night dive. Lionfish hunting in our torch beams, and my first Spanish dancer.',
    visibility: 'followers',
    speciesNames: ['Spanish dancer'],
    acceptedBuddies: ['pro', 'chloe'],
  }),
  defineDive('diver', ['Temple', 5, '15:00', 18, 45], {
    notes: 'Check dive. A little light at the safety stop, so add a kilo tomorrow.',
    visibility: 'private',
    speciesNames: ['Bluespotted ribbontail ray'],
    acceptedBuddies: ['pro'],
  }),
  defineDive('diver', ['Um El Faroud', 23, '09:15', 33.4, 44], {
    notes: 'Swam out to the stern and came back over the bridge. Barracuda above the funnel.',
    isShared: true,
    iconNames: ['ship-wreck', 'shark'],
    speciesNames: ['Yellowmouth barracuda', 'Two-banded seabream'],
    acceptedBuddies: ['owner', 'kenji'],
  }),
  defineDive('diver', ['P29', 37, '10:00', 34.1, 38], { buddyNames: ['Sam Vella'], speciesNames: ['Dusky grouper'] }),
  defineDive('diver', ['Santa Maria Caves', 58, '13:30', 11.8, 64], {
    notes: 'Beautiful light in the Z-shaped swim-through. Octopus under the anchor line.',
    iconNames: ['octopus'],
    speciesNames: ['Common octopus', 'White seabream', 'Salema'],
    acceptedBuddies: ['tom'],
  }),
  defineDive('diver', ['Blue Hole Gozo', 59, '08:45', 26.3, 51], {
    notes: 'First in the water, and we had the arch to ourselves. Came back up through the chimney.',
    iconNames: ['jellyfish'],
    speciesNames: ['Ornate wrasse', 'Mediterranean parrotfish'],
    acceptedBuddies: ['kenji', 'tom'],
  }),
  defineDive('diver', ['Um El Faroud', 93, '10:20', 35.2, 41], { acceptedBuddies: ['owner'] }),
  defineDive('diver', ['P29', 128, '09:40', 33, 40], { buddyNames: ['Sam Vella'], visibility: 'followers' }),
  defineDive('diver', ['Blue Hole Gozo', 150, '11:00', 21.5, 55], { buddyNames: ['Sam Vella'], visibility: 'private' }),
  defineDive('diver', ['Manta Point', 241, '08:20', 15.6, 58], {
    notes: 'Five mantas circling the cleaning station for the whole dive.',
    iconNames: ['manta-ray'],
    speciesNames: ['Reef manta ray'],
    acceptedBuddies: ['wayan'],
  }),
  defineDive('diver', ['USAT Liberty', 243, '06:10', 28.7, 54], { acceptedBuddies: ['wayan'] }),
  defineDive('diver', ['USAT Liberty', 244, '15:30', 19.4, 62], {
    iconNames: ['clownfish'],
    speciesNames: ['Clown anemonefish', 'Peacock mantis shrimp'],
    acceptedBuddies: ['wayan'],
  }),
];

const INBOX_DIVES = [
  defineDive('pro', ['SS Thistlegorm', 2, '07:30', 29.5, 44], {
    notes: 'First boat on the mooring. Outside tour: stern guns, the locomotive and the bow.',
    isShared: true,
    iconNames: ['ship-wreck', 'shark'],
    speciesNames: ['Giant moray', 'Great barracuda'],
    acceptedBuddies: ['kenji', 'chloe'],
    pendingBuddies: ['diver'],
  }),
  defineDive('pro', ['SS Thistlegorm', 2, '11:00', 24.8, 49], {
    notes: 'Holds one and two: motorcycles, trucks and rubber boots.',
    acceptedBuddies: ['kenji'],
    pendingBuddies: ['diver'],
  }),
  defineDive('pro', ['Shark Reef', 2, '15:45', 19.2, 56], { iconNames: ['eel'], pendingBuddies: ['diver', 'chloe'] }),
];

const FEED_DIVES = [
  defineDive('wayan', ['Manta Point', 1, '08:00', 16.4, 55], {
    notes: 'Flat sea and seven mantas. One of them stayed over our bubbles for ten minutes.',
    iconNames: ['manta-ray'],
    speciesNames: ['Reef manta ray'],
  }),
  defineDive('chloe', ['Jackson Reef', 4, '06:30', 30.2, 39], {
    notes: 'Twenty minutes in the blue behind the reef, and then a hammerhead came up to look at us.',
    iconNames: ['shark'],
    speciesNames: ['Scalloped hammerhead'],
    acceptedBuddies: ['pro'],
  }),
  defineDive('kenji', ['Temple', 6, '10:15', 17.5, 63], {
    notes: 'Tried the new strobe on a very patient green turtle.',
    visibility: 'followers',
    iconNames: ['sea-turtle', 'coral'],
    speciesNames: ['Green sea turtle'],
  }),
  defineDive('owner', ['P29', 8, '09:30', 35, 42], {
    notes: 'Thirty metres of visibility at Ċirkewwa. You could see the whole wreck from the reef.',
    iconNames: ['sinking-ship'],
    speciesNames: ['Dusky grouper', 'Mediterranean moray'],
    acceptedBuddies: ['tom'],
  }),
  defineDive('wayan', ['USAT Liberty', 12, '06:00', 27, 58], {
    notes: 'The pygmy seahorses are back on their sea fan at 24 m.',
    iconNames: ['seahorse'],
    speciesNames: ["Bargibant's pygmy seahorse"],
  }),
].map((dive) => ({ ...dive, isShared: true }));

/** Dives 28 days apart, so that both sites have a water temperature for every month. */
const GUIDE_DIVES = Array.from({ length: 14 }, (_value, index) => [
  defineDive('pro', ['SS Thistlegorm', 20 + index * 28, '07:45', 28 + (index % 3), 42 + (index % 7)], {
    speciesNames: [['Giant moray'], ['Sea goldie', 'Giant moray'], ['Hawksbill turtle']][index % 3],
  }),
  defineDive('owner', ['Um El Faroud', 15 + index * 28, '09:00', 32 + (index % 4), 39 + (index % 6)], {
    speciesNames: [['Yellowmouth barracuda'], ['Two-banded seabream', 'Bearded fireworm']][index % 2],
  }),
]).flat();

export const SAMPLE_DIVES: SampleDive[] = [...DIVER_DIVES, ...INBOX_DIVES, ...FEED_DIVES, ...GUIDE_DIVES];
