import { getCountryName } from '@shotline/core/geo/countries';
import type { Member, MemberSummary } from '@shotline/core/members/types';
import { t } from 'i18next';
import { joinDetails } from '@/lib/textFormat';

export function getMemberName(member: Member | null): string {
  return member?.displayName ?? t('common.formerMember');
}

/** "Malta · PADI Divemaster": the facts that distinguish namesakes. */
export function describeMember({ countryCode, agency, certLevel }: MemberSummary): string {
  return joinDetails([countryCode && getCountryName(countryCode), [agency, certLevel].filter(Boolean).join(' ')]);
}

/** The first word of the member's name. */
export function getShortName({ displayName }: Member): string {
  return displayName.replace(/\s.*/s, '');
}
