import type { SeedContext } from './context.ts';

export const seedListings: (context: SeedContext) => Promise<void> = async () => undefined;
