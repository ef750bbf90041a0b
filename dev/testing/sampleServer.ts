import { once } from 'node:events';
import { loadSampleContent } from '../seed/index.ts';
import { listScreens } from './screenCatalog.ts';
import { startTestServer } from './testServer.ts';

// Child process of the Jest run: serves the sample content until the parent disconnects.
const server = await startTestServer();
try {
  const members = await loadSampleContent(server.database, server.url);
  process.send?.({ url: server.url, members, screens: members && (await listScreens(members)) });
  await once(process, 'disconnect');
} finally {
  await server.stop();
}
