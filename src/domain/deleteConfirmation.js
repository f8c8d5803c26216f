import { normalizeLine } from './text';

// Telex keyboards put the tone mark on either vowel.
const ACCEPTED_WORDS = ['XOÁ', 'XÓA', 'XOA'];

export function isDeleteConfirmed(text) {
  return ACCEPTED_WORDS.includes(normalizeLine(text).toUpperCase());
}
