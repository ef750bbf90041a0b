import { execa } from 'execa';

/** Vitest global setup: builds once, before the test files that start the production entry in parallel. */
export default async function buildProductionServer(): Promise<void> {
  await execa('npm', ['run', 'build']);
}
