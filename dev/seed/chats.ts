import type { SeedContext } from './context.ts';

export const seedChats: (context: SeedContext) => Promise<void> = async () => undefined;
