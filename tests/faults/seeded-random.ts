import { hash } from 'node:crypto';

export function seededRandom(seed: number): () => number {
  let draws = 0;
  return () => hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
}
