import type { TestMember } from '@shotline/dev/testing/testServer';

export async function listTitles(member: TestMember, path: string, parameters: object = {}): Promise<string[]> {
  const { items } = await member.get(`${path}?${new URLSearchParams({ limit: '100', ...parameters })}`);
  return items.map((listing) => listing.title);
}
