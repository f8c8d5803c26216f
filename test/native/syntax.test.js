import {
  listFiles,
  parseXml,
  readPlist,
  readText,
} from './support/projectFiles';
import { findSyntaxErrorLines } from './support/syntaxTree';

test.each(listFiles('android', /\.kt$/))('%s is valid Kotlin', filePath => {
  expect(findSyntaxErrorLines('kotlin', readText(filePath))).toEqual([]);
});

test.each(listFiles('ios', /\.swift$/))('%s is valid Swift', filePath => {
  expect(findSyntaxErrorLines('swift', readText(filePath))).toEqual([]);
});

test.each([
  ...listFiles('android', /\.xml$/),
  ...listFiles('ios', /\.(storyboard|xcscheme|plist|entitlements|xcprivacy)$/),
])('%s is well-formed XML', filePath => {
  expect(() => parseXml(readText(filePath))).not.toThrow();
});

test.each(listFiles('ios', /\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  filePath => {
    expect(Object.keys(readPlist(filePath))).not.toHaveLength(0);
  },
);

test.each([
  ['kotlin', 'fun draw() { update( }'],
  ['kotlin', 'class Widget { fun draw() { update() }'],
  ['swift', 'func draw() { update( }'],
  ['swift', 'class Widget { func draw() { update() }'],
])('the %s check rejects `%s`', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toHaveLength(0);
});

test('the XML check rejects an unclosed element', () => {
  expect(() => parseXml('<resources><string></resources>')).toThrow();
});
