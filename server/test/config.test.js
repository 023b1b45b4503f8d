import {expect, test} from 'vitest';
import {readConfig} from '../src/config.js';
import {createDeployment} from './support/deployment.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://unused.invalid/tallyday',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://unused.invalid',
  MAIL_FROM: 'Tallyday <tallyday@example.com>',
  UPLOAD_DIRECTORY: 'uploads',
};

test('optional variables have safe defaults', () => {
  expect(readConfig({...REQUIRED_VARIABLES, PORT: ' '})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    logLevel: 'info',
    trustProxy: false,
    registrationLimitPerHour: 20,
  });
});

test.each([
  ...Object.keys(REQUIRED_VARIABLES).flatMap(name => [
    [name, undefined],
    [name, ' '],
  ]),
  ['DATABASE_URL', 'mysql://unused.invalid/tallyday'],
  ['JWT_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'unused.invalid:25'],
  ['SMTP_URL', 'smtp://unused.invalid:port'],
  ['MAIL_FROM', 'Tallyday'],
  ['HOST', 'http://localhost'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '127.0.0.1, 0.0.0.0/0'],
  ['REGISTRATION_LIMIT_PER_HOUR', '-1'],
  ['REGISTRATION_LIMIT_PER_HOUR', '1.5'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => readConfig({...REQUIRED_VARIABLES, [name]: value})).toThrow(
    new RegExp(`^${name} must .+\\.$`),
  );
});

test('a setting that fails at startup ends the process with one line that names it', async () => {
  const {spawnProcess, smtp, variables} = await createDeployment();
  const missingDatabaseUrl = new URL(variables.DATABASE_URL);
  missingDatabaseUrl.pathname += '_missing';
  const settings = [
    ['JWT_SECRET', ''],
    ['DATABASE_URL', missingDatabaseUrl.href],
    ['DATABASE_URL', 'postgres://user:secret-password@unused.invalid:port/db'],
    ['UPLOAD_DIRECTORY', import.meta.filename],
    ['PORT', new URL(smtp.url).port],
  ];
  await Promise.all(
    settings.map(async ([name, value]) => {
      const serverProcess = spawnProcess({LOG_LEVEL: 'error', [name]: value});
      expect(await serverProcess.exited).toBe(1);
      const output = serverProcess.getOutput();
      expect.soft(output).toMatch(new RegExp(`^.*\\b${name}\\b.*\\n$`));
      expect(output).not.toContain('secret-password');
    }),
  );
});
