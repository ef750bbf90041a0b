import type { SeedContext } from './context.ts';

export const seedSites: (context: SeedContext) => Promise<void> = async () => undefined;
