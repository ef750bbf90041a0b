import type { SeedContext } from './context.ts';

export const seedFollows: (context: SeedContext) => Promise<void> = async () => undefined;
