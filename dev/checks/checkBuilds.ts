import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_EMAIL_DOMAIN, SAMPLE_PASSWORD } from '../seed/members.ts';

const MAX_BUNDLE_BYTES = 8_000_000;
const BUILD_DIRECTORIES = ['api/dist', 'app/dist/_expo/static/js/ios', 'app/dist/_expo/static/js/android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^(\/|(\.\.\/)+)(dev|e2e|bench)\/|node_modules\/(@shotline\/(dev|preview)|leaflet|idb|heic-decode|react-native-web)\//;

/** Throws when a bundle is too large, or when its source map or content shows development code. */
async function checkBundle(bundlePath: string): Promise<void> {
  const bundle = await readFile(bundlePath);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...[SAMPLE_EMAIL_DOMAIN, SAMPLE_PASSWORD].filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0) throw new Error(`${bundlePath} holds development code: ${findings.join(', ')}`);
  if (bundle.length > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} is ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${bundlePath}: ${bundle.length} bytes, ${sources.length} modules, none from dev/`);
}

for (const directory of BUILD_DIRECTORIES) {
  const bundleNames = (await readdir(directory)).filter((fileName) => /\.(hbc|mjs)$/.test(fileName));
  if (bundleNames.length === 0) throw new Error(`${directory} holds no bundle`);
  for (const bundleName of bundleNames) await checkBundle(path.join(directory, bundleName));
}
