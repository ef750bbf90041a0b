import type { OfferAction } from '@shotline/core/chat/types';
import type { SampleMemberName } from './members.ts';

export type ChatContent = string | { offerCents: number } | { offerAction: OfferAction } | { iconName: string };

/** The first step's member opens the conversation. */
export interface SampleChat {
  target: { listingTitle: string } | { memberName: SampleMemberName };
  lastMessageAgeMinutes: number;
  steps: [[SampleMemberName, ChatContent], ...[SampleMemberName, ChatContent][]];
  /** Has read the last message. Earlier messages are read before each reply. */
  readerName?: SampleMemberName;
}

export const SAMPLE_CHATS: SampleChat[] = [
  {
    target: { listingTitle: 'Steel 12 L twin set' },
    lastMessageAgeMinutes: 35,
    readerName: 'kenji',
    steps: [
      ['diver', 'Hi! Is the hydro certificate included?'],
      ['kenji', 'Yes, and both valves were serviced in March.'],
      ['diver', { offerCents: 13_500 }],
      ['kenji', { offerAction: 'accept' }],
      ['diver', 'Saturday at the dive centre?'],
    ],
  },
  {
    target: { listingTitle: 'Détendeur Scubapro MK25' },
    lastMessageAgeMinutes: 190,
    steps: [
      ['diver', 'Bonjour Chloé! Has it only been used in salt water?'],
      ['chloe', 'Mostly Lac d’Annecy, in fact. I’m on Gozo next month and could bring it.'],
      ['diver', { offerCents: 29_000 }],
      ['chloe', { offerCents: 31_500 }],
      ['chloe', 'For that I’ll add the padded bag.'],
    ],
  },
  {
    target: { listingTitle: 'Open-heel fins, M' },
    lastMessageAgeMinutes: 8,
    steps: [
      ['tom', 'Would these fit over a size 41 boot?'],
      ['diver', 'With a 3 mm boot, yes. You’re welcome to try them on in Sliema.'],
      ['tom', { offerCents: 4000 }],
    ],
  },
  {
    target: { listingTitle: 'Open-heel fins, M' },
    lastMessageAgeMinutes: 26 * 60,
    readerName: 'owner',
    steps: [
      ['owner', 'We could use these as spares on the boat.'],
      ['owner', { offerCents: 2500 }],
      ['diver', { offerAction: 'decline' }],
      ['diver', 'Nice try, Luca. Ask me again in a month!'],
    ],
  },
  {
    target: { memberName: 'pro' },
    lastMessageAgeMinutes: 5 * 60,
    readerName: 'diver',
    steps: [
      ['diver', 'Did you get a shot of that turtle at the safety stop?'],
      ['pro', { iconName: 'sea-turtle' }],
      ['pro', 'She posed for a full minute 🐢'],
      ['diver', 'Beautiful! Any space on the Thistlegorm trip in spring?'],
      ['pro', 'Two places left. Bring your nitrox card.'],
    ],
  },
  {
    target: { memberName: 'diver' },
    lastMessageAgeMinutes: 4 * 24 * 60,
    steps: [
      ['wayan', 'Seven mantas at the cleaning station this morning. When are you coming back?'],
      ['diver', 'Don’t tempt me, I’m already looking at flights.'],
    ],
  },
];
