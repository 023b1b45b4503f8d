import {readdir} from 'node:fs/promises';
import path from 'node:path';

const CASES_DIRECTORY = path.join(import.meta.dirname, '../cases');

const caseModules = await Promise.all(
  (await readdir(CASES_DIRECTORY))
    .sort()
    .map(fileName => import(path.join(CASES_DIRECTORY, fileName))),
);

/** The default exports of every file in cases/. A route without a case fails the access matrix. */
export const ROUTE_CASES = caseModules.flatMap(
  caseModule => caseModule.default,
);
