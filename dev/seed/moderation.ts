import type { SeedContext } from './context.ts';

export const seedModeration: (context: SeedContext) => Promise<void> = async () => undefined;
