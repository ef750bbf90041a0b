import type { SeedContext } from './context.ts';

export const seedBusinesses: (context: SeedContext) => Promise<void> = async () => undefined;
