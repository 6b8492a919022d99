/** Counts what a reader sees as one character, so a flag or a joined emoji counts once. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export function countCharacters(text) {
  return countGraphemes(text);
}

export function truncateCharacters(text, maxCount) {
  return [...splitGraphemes(text)].slice(0, maxCount).join('');
}
