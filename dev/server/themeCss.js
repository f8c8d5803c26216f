const fs = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const FONT_DIRECTORY = 'assets/fonts';

/** Each family is named after its file, as on the phone. */
async function buildFontFaces() {
  const fileNames = await fs.readdir(FONT_DIRECTORY);
  return fileNames
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName => `@font-face {
  font-family: '${path.parse(fileName).name}';
  src: url('/fonts/${fileName}');
  font-display: block;
}`,
    );
}

async function buildThemeCss() {
  const { css } = await postcss([tailwindcss('tailwind.config.js')]).process(
    await fs.readFile('global.css', 'utf8'),
    { from: 'global.css' },
  );
  return [...(await buildFontFaces()), css].join('\n');
}

module.exports = { FONT_DIRECTORY, buildThemeCss };
