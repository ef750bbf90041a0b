import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

export interface ServerProcess {
  child: ChildProcess;
  port: number;
  /** Resolves after the last output line, to null when a signal ended the process. */
  exitCode: Promise<number | null>;
}

/** The output of `npm run build`. */
export const PRODUCTION_ENTRY_URL = new URL('../../api/dist/index.mjs', import.meta.url);

/** Resolves once the process has logged a JSON line with its `port`. `onOutputLine` receives each stdout line. */
export async function startServerProcess(
  entryUrl: URL,
  options: Pick<ForkOptions, 'env' | 'execArgv' | 'detached'>,
  onOutputLine: (line: string) => void,
): Promise<ServerProcess> {
  const child = fork(entryUrl, { execArgv: [], ...options, stdio: ['ignore', 'pipe', 'inherit', 'ipc'] });
  const lines = createInterface(child.stdout as Readable).on('line', onOutputLine);
  const exitCode = Promise.all([
    new Promise((resolve) => child.once('exit', resolve)),
    new Promise((resolve) => lines.once('close', resolve)),
  ]).then(() => child.exitCode);
  const port = await new Promise<number>((resolve, reject) => {
    let output = '';
    lines.on('line', function readPort(line) {
      output += ` ${line}`;
      if (!line.includes('"port":')) return;
      lines.off('line', readPort);
      resolve(JSON.parse(line).port);
    });
    void exitCode.then((code) => reject(new Error(`${entryUrl.pathname} exited with code ${code}:${output}`)));
  });
  return { child, port, exitCode };
}
