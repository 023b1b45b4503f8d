import {v7} from 'uuid';

/** Returns a time-ordered UUID, which also breaks ties between equal timestamps. */
export function createId() {
  return v7();
}
