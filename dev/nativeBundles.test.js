import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/demoData.js';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const BUNDLE_TIMEOUT_MS = 900_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const SHIPPED_SOURCE = /^(index\.js$|app\.json$|(domain\/)?src\/|__prelude__$)/;
const TEST_SOURCE = /\/test\/|\.test\.js$/;

// hermes-compiler has no executable for Linux on Arm.
const HERMES_EXECUTABLE = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const require = createRequire(import.meta.url);

function runCommand(executable, commandArguments) {
  return promisify(execFile)(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    env: {...process.env, NODE_ENV: 'production'},
  });
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let outputDirectory;
  let bundlePath;
  let projectSources;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'tallyday-bundle-'));
    bundlePath = path.join(outputDirectory, 'index.bundle');
    await runCommand(process.execPath, [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const {sources} = JSON.parse(await readFile(`${bundlePath}.map`));
    projectSources = sources
      .filter(source => !source.includes('node_modules'))
      .map(source =>
        path
          .relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source))
          .replaceAll(path.sep, '/'),
      );
  }, BUNDLE_TIMEOUT_MS);

  afterAll(() => rm(outputDirectory, {recursive: true}));

  test('contains the app, the platform services and the domain rules', () => {
    expect(projectSources).toEqual(
      expect.arrayContaining([
        'src/App.js',
        'src/platform/tokenStorage.js',
        'domain/src/common/format.js',
      ]),
    );
  });

  test('contains nothing from dev/, the server or the tests', () => {
    expect(
      projectSources.filter(
        source => !SHIPPED_SOURCE.test(source) || TEST_SOURCE.test(source),
      ),
    ).toEqual([]);
  });

  test('contains no demo credential', async () => {
    const bundle = await readFile(bundlePath, 'utf8');
    const credentials = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS)];
    expect(credentials.filter(text => bundle.includes(text))).toEqual([]);
  });

  test.runIf(HERMES_EXECUTABLE)(
    'compiles to Hermes bytecode',
    {timeout: BUNDLE_TIMEOUT_MS},
    async () => {
      const bytecodePath = `${bundlePath}.hbc`;
      await runCommand(
        require.resolve(`hermes-compiler/hermesc/${HERMES_EXECUTABLE}`),
        ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
      );
      const bytecode = await readFile(bytecodePath);
      expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
    },
  );
});
