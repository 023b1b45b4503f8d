import {Socket} from 'node:net';

/**
 * pg corks its socket around each prepared statement. This one stays corked until
 * the tick ends, so pipelined statements leave in one write and wake PostgreSQL once.
 */
export class BatchingSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}
