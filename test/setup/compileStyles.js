const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// NativeWind's preset reads NATIVEWIND_OS when it loads, so each platform needs its own process.
function compilePlatformStyles(platformName, outputDirectory) {
  const outputPath = path.join(outputDirectory, `${platformName}.css`);
  return promisify(execFile)(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '-i',
      'global.css',
      '-o',
      outputPath,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, NATIVEWIND_OS: platformName },
    },
  );
}

module.exports = async function compileStyles() {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'styles-'));
  process.env.COMPILED_STYLES_DIRECTORY = outputDirectory;
  await Promise.all([
    compilePlatformStyles('ios', outputDirectory),
    compilePlatformStyles('android', outputDirectory),
  ]);
};
