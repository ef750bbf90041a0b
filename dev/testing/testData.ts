import path from 'node:path';

const { TEST_DATA_DIRECTORY = '' } = process.env;

/** Tests that read public photos and sites are skipped when this is false. */
export const HAS_TEST_DATA = TEST_DATA_DIRECTORY !== '';

export function getTestDataPath(...segments: string[]): string {
  return path.resolve(TEST_DATA_DIRECTORY, ...segments);
}
