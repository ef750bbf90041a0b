import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseSiteCsv } from '@shotline/core/sites/siteCsv';
import { importSites } from '../server/services/sites/imports.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (database) => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { attribution: { type: 'string' } } });
  const [filePath] = positionals;
  const attribution = values.attribution?.trim();
  if (!filePath || positionals.length > 1 || !attribution)
    throw new Error('Usage: npm run import:sites -- FILE --attribution TEXT');

  // npm runs a script in the repository root and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  if (!isUtf8(bytes)) throw new Error(`${filePath} is not UTF-8 text; save it as "CSV UTF-8"`);
  const { rows, ignoredHeaders, skippedRows: invalidRows } = parseSiteCsv(new TextDecoder().decode(bytes));
  if (ignoredHeaders.length > 0) console.log(`Ignored columns: ${ignoredHeaders.join(', ')}`);

  const result = await importSites(database, rows, attribution, (processedCount) =>
    console.log(`Processed ${processedCount} of ${rows.length} valid rows`),
  );
  const skippedRows = [...invalidRows, ...result.skippedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  for (const { rowNumber, reason } of skippedRows) console.log(`Skipped row ${rowNumber}: ${reason}`);
  console.log(
    `${result.importedCount} imported, ${result.existingCount} already imported, ${skippedRows.length} skipped`,
  );
});
