import type { SeedContext } from './context.ts';

export const seedFeed: (context: SeedContext) => Promise<void> = async () => undefined;
