export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns text in NFC without NUL characters, at which SQLite's bindings truncate a string. */
export function normalizeText(text) {
  return text.normalize('NFC').replaceAll('\0', '');
}

/** Returns text in NFC, trimmed and with single spaces. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ').trim();
}

/** Returns the comparison key of text: normalized, lower case, without marks, with d for đ. */
export function foldText(text) {
  return normalizeLine(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('đ', 'd');
}
