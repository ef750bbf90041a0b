import type { SeedContext } from './context.ts';

export const seedDives: (context: SeedContext) => Promise<void> = async () => undefined;
