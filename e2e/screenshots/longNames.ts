import type { TestServer } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';

/** Appends to each sample name, so that text locators still match. P29 keeps its name for the duplicate check. */
export async function lengthenNames({ database }: TestServer) {
  const siteSuffix = ' and the Northern Pinnacles of Sha’ab Abu Nuhas';
  await database.execute(sql`UPDATE users SET display_name = left(display_name || ' de Albuquerque-Wolkenstein', 60)`);
  await database.execute(sql`UPDATE sites SET name = name || ${siteSuffix} WHERE name <> 'P29'`);
  await database.execute(sql`UPDATE dives SET site_name = site_name || ${siteSuffix}`);
  await database.execute(sql`UPDATE businesses SET name = name || ' Technical Training and Liveaboard Expeditions'`);
  await database.execute(sql`
    UPDATE listings
    SET title = title || ', serviced, with spares and the original travel bag', locality = 'Saint-Mandrier-sur-Mer'`);
}
