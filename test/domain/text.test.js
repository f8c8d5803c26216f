import {
  countCodePoints,
  foldText,
  normalizeLine,
} from '../../src/domain/text';

test('trims a line and collapses its spaces', () => {
  expect(normalizeLine('  Đón \n con ')).toBe('Đón con');
});

test('composes a decomposed line', () => {
  expect(normalizeLine('Đón con'.normalize('NFD'))).toBe('Đón con');
});

test('folds case, marks and đ', () => {
  expect(foldText('Đón con')).toBe(foldText('don  con'));
});

test('counts an emoji outside the basic plane as one code point', () => {
  expect(countCodePoints('a🎒')).toBe(2);
});
