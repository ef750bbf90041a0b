import path from 'node:path';
import { createFileMediaStore } from '../server/adapters/fileMediaStore.ts';
import { readEnvironment } from '../server/config.ts';
import { importSpeciesPhotos } from '../server/services/speciesPhotoImport.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (database, logger) => {
  const directory = process.argv[2];
  if (!directory) throw new Error('Usage: npm run import:species-photos -- DIRECTORY');
  const mediaStore = createFileMediaStore(readEnvironment(process.env, ['MEDIA_DIRECTORY']).MEDIA_DIRECTORY);
  await importSpeciesPhotos(
    { database, mediaStore, logger },
    path.resolve(process.env.INIT_CWD ?? '', directory),
    console.log,
  );
});
