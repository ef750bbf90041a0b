import { availableParallelism } from 'node:os';
import { genSaltSync, truncates } from 'bcryptjs';
import { Piscina } from 'piscina';
import { ApiError } from './apiError.ts';

const BCRYPT_COST = 10;
const BCRYPT_HASH_LENGTH = 60;
const MAX_THREAD_COUNT = 4;
const MAX_QUEUE_SIZE = 200;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

/** Takes as long to compare as a real hash, and matches no secret. */
const UNMATCHABLE_HASH = genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

// Threads start on demand, and an idle thread does not keep the process alive.
const workerPool = new Piscina({
  // buildServer.ts emits the worker next to the bundle, under the same name.
  filename: new URL('./bcryptWorker.mjs', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.max(1, Math.min(MAX_THREAD_COUNT, availableParallelism() - 1)),
  idleTimeout: THREAD_IDLE_TIMEOUT_MS,
});

async function runWorkerTask<Result>(name: 'createHash' | 'compareHash', task: object): Promise<Result> {
  if (workerPool.queueSize >= MAX_QUEUE_SIZE)
    throw new ApiError(503, 'service_unavailable', `The bcrypt queue has reached ${MAX_QUEUE_SIZE} tasks`);
  return workerPool.run(task, { name });
}

/** Hashes a password or one-time code with bcrypt, off the event loop. Throws 503 when the queue is full. */
export function hashSecret(secret: string): Promise<string> {
  return runWorkerTask('createHash', { secret: secret.normalize(), cost: BCRYPT_COST });
}

/** Takes the same time when `hash` is absent, so that timing does not reveal whether an account exists. */
export async function verifySecret(secret: string, hash: string | undefined): Promise<boolean> {
  const task = { secret: secret.normalize(), hash: hash || UNMATCHABLE_HASH };
  return (await runWorkerTask<boolean>('compareHash', task)) && !truncates(task.secret);
}
