const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { promisify } = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const MAX_BYTECODE_MB = 5.5;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath, commandArguments) {
  return promisify(execFile)(executablePath, commandArguments, {
    cwd: ROOT_DIRECTORY,
  });
}

/** Builds as Gradle and Xcode do. Returns the bundled files, relative to the root, and the bytecode size. */
async function buildReleaseBundle(platformName, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = path.join(outputDirectory, 'index.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platformName}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    sourcePaths: sources.map(source => path.relative(ROOT_DIRECTORY, source)),
    bytecodeMb: fs.statSync(bytecodePath).size / 1e6,
  };
}

for (const platformName of ['android', 'ios']) {
  describe(`${platformName} release bundle`, () => {
    let outputDirectory;
    let bundle;

    before(async () => {
      outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'nhip-ngay-'));
      bundle = await buildReleaseBundle(platformName, outputDirectory);
    });

    after(() => fs.rmSync(outputDirectory, { recursive: true }));

    test('contains the app', () => {
      assert.ok(bundle.sourcePaths.includes(path.join('src', 'App.jsx')));
    });

    test('contains no development code', () => {
      const developmentPaths = bundle.sourcePaths.filter(sourcePath =>
        DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
      );

      assert.deepEqual(developmentPaths, []);
    });

    test(`compiles to at most ${MAX_BYTECODE_MB} MB of bytecode`, context => {
      const message = `${platformName} bytecode is ${bundle.bytecodeMb.toFixed(
        2,
      )} MB`;
      context.diagnostic(message);

      assert.ok(bundle.bytecodeMb <= MAX_BYTECODE_MB, message);
    });
  });
}
