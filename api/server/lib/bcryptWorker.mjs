// JavaScript, because a worker thread does not inherit its parent's TypeScript loader.
import { compareSync, hashSync } from 'bcryptjs';

export function createHash({ secret, cost }) {
  return hashSync(secret, cost);
}

export function compareHash({ secret, hash }) {
  return compareSync(secret, hash);
}
