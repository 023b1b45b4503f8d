import {createListMigration} from './createListMigration';

const migratePayLine = line => ({
  ...line,
  staffNumber: null,
  salaryParts: [],
  itemRates: [],
  corrections: 0,
  correctionItems: [],
  adjustments: 0,
  adjustmentItems: [],
  previousShortfall: 0,
  shortfall: 0,
  isShortfallOwed: false,
});

export const VERSION_2_PAY = {
  getPayLine: migratePayLine,
  listPayLines: createListMigration(migratePayLine),
  listPayslips: createListMigration(migratePayLine),
  getPayMonth: ({run}) => ({
    run: run && {...run, totals: {}, previousNetTotal: null},
  }),
};
