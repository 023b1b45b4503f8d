import {OUTBOX_COMMANDS} from '../../store/outbox/commands';
import {OUTBOX_ROWS} from './outboxRows';

test.each(Object.keys(OUTBOX_COMMANDS))('the %s command has a row', kind => {
  expect(OUTBOX_ROWS[kind]).toEqual(expect.any(Function));
});
