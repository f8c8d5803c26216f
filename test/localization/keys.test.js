import fs from 'node:fs';
import path from 'node:path';
import vi from '../../src/localization/vi.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const sourceText = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(fileName => /\.jsx?$/.test(fileName))
  .map(fileName =>
    fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
  )
  .join('\n');

function listCaptures(pattern) {
  return [...sourceText.matchAll(pattern)].map(match => match[1]);
}

function isMissing(key) {
  return (
    typeof key.split('.').reduce((node, name) => node?.[name], vi) !== 'string'
  );
}

test('every literal key has a text', () => {
  const keys = listCaptures(
    new RegExp(`['"]((?:${Object.keys(vi).join('|')})(?:\\.\\w+)+)['"]`, 'g'),
  ).filter(key => !key.endsWith('.json'));

  expect(keys).toContain('common.save');
  expect(keys.filter(isMissing)).toEqual([]);
});

test('every rule error has a message, unless a sheet answers it', () => {
  const codes = listCaptures(/new RuleError\(\s*'(\w+)'/g);

  const codesWithoutMessage = codes.filter(
    code =>
      isMissing(`errors.${code}`) && isMissing(`importErrors.problems.${code}`),
  );

  expect(codesWithoutMessage.sort()).toEqual([
    'clockBeforeStart',
    'forgottenTimer',
  ]);
});
