import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ESLint} from 'eslint';
import {describe, expect, onTestFinished, test} from 'vitest';
import {noModuleCycle} from './noModuleCycle.js';

const projectLinter = new ESLint({
  cwd: path.join(import.meta.dirname, '../..'),
});

const listMessages = results =>
  results.flatMap(({messages}) => messages.map(({message}) => message));

const lintText = async (filePath, text) =>
  listMessages(await projectLinter.lintText(text, {filePath}));

describe('built-ins that Hermes lacks', () => {
  test.each([
    '[].toSorted()',
    'Object.groupBy([], String)',
    'Map.groupBy([], String)',
    'structuredClone({})',
    'new TextDecoder()',
    'crypto.randomUUID()',
    'globalThis.crypto.randomUUID()',
    'Iterator.from([])',
    'new Map().values().map(String)',
    '[].entries().toArray()',
    "''.matchAll(/a/g).some(Boolean)",
  ])(
    '%s is refused in src/ and domain/, and allowed on the server',
    async text => {
      for (const filePath of ['src/utils/a.js', 'domain/src/a.js']) {
        expect(await lintText(filePath, text)).toContainEqual(
          expect.stringContaining('Hermes lacks'),
        );
      }
      expect(await lintText('server/src/a.js', text)).toEqual([]);
    },
  );

  test.each([
    'Object.values({}).map(String)',
    '[...new Map().values()].map(String)',
  ])('%s is allowed', async text => {
    expect(await lintText('src/utils/a.js', text)).toEqual([]);
  });
});

describe('import cycles between server modules', () => {
  async function lintModules(files) {
    const root = await mkdtemp(path.join(tmpdir(), 'modules-'));
    onTestFinished(() => rm(root, {recursive: true}));
    for (const [fileName, text] of Object.entries(files)) {
      const filePath = path.join(root, fileName);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, text);
    }
    const linter = new ESLint({
      cwd: root,
      overrideConfigFile: true,
      overrideConfig: {
        plugins: {local: {rules: {cycle: noModuleCycle}}},
        rules: {'local/cycle': ['error', {root}]},
      },
    });
    return listMessages(await linter.lintFiles('a'));
  }

  test.each([
    "import '../a/other.js';",
    "import {\n  value,\n} from '../a/other.js';",
    "export * from '../a/other.js';",
    "await import('../a/other.js');",
  ])(
    'a cycle of directories with no cycle of files is refused: %j',
    async text => {
      expect(
        await lintModules({
          'a/first.js': "import '../b/other.js';",
          'b/nested/second.js': "import '../../c/other.js';",
          'c/third.js': text,
        }),
      ).toEqual([
        'Import cycle between modules: a → b/nested/second.js → c/third.js → a.',
      ]);
    },
  );

  test('shared dependencies, comments and tests form no cycle', async () => {
    expect(
      await lintModules({
        'a/first.js':
          "import '../b/second.js';\nimport '../c/third.js';\nimport './other.js';",
        'b/second.js': "import '../c/third.js';\n// import '../a/first.js';",
        'b/second.test.js': "import '../a/first.js';",
        'c/test/fixture.js': "import '../../a/first.js';",
      }),
    ).toEqual([]);
  });

  test("the project's configuration applies the rule, except to tests", async () => {
    const text = "import '../home/home.service.js';";
    expect(await lintText('server/src/modules/attendance/a.js', text)).toEqual([
      expect.stringContaining('Import cycle'),
    ]);
    expect(
      await lintText('server/src/modules/attendance/a.test.js', text),
    ).toEqual([]);
  });
});
