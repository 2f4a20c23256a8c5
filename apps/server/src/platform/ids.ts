import { v7 } from 'uuid';

/** Ids rise with time, so they break ties in the order rows were made and keep indexes compact. */
export function newId(): string {
  return v7();
}
