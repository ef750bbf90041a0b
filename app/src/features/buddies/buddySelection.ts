import type { Member } from '@shotline/core/members/types';
import { toMemberBuddy, toNamedBuddy, type Buddy } from './buddyDirectory';

export interface BuddySelection {
  taggedMembers: Member[];
  buddyNames: string[];
}

export interface BuddySelectionProps {
  selection: BuddySelection;
  onChange(selection: BuddySelection): void;
}

function toSelection(buddies: Buddy[]): BuddySelection {
  return {
    taggedMembers: buddies.flatMap(({ member }) => member ?? []),
    buddyNames: buddies.filter(({ member }) => !member).map(({ name }) => name),
  };
}

export function listSelectedBuddies({ taggedMembers, buddyNames }: BuddySelection): Buddy[] {
  return [...taggedMembers.map(toMemberBuddy), ...buddyNames.map(toNamedBuddy)];
}

export function isBuddySelected(selection: BuddySelection, buddy: Buddy): boolean {
  return listSelectedBuddies(selection).some(({ key }) => key === buddy.key);
}

export function addBuddy(selection: BuddySelection, buddy: Buddy): BuddySelection {
  return isBuddySelected(selection, buddy) ? selection : toSelection([...listSelectedBuddies(selection), buddy]);
}

export function removeBuddy(selection: BuddySelection, buddy: Buddy): BuddySelection {
  return toSelection(listSelectedBuddies(selection).filter(({ key }) => key !== buddy.key));
}

export function toggleBuddy(selection: BuddySelection, buddy: Buddy): BuddySelection {
  return isBuddySelected(selection, buddy) ? removeBuddy(selection, buddy) : addBuddy(selection, buddy);
}
