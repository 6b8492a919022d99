import { countCharacters, truncateCharacters } from '../text';

it('counts a joined emoji, a flag and an accented letter once each', () => {
  expect(countCharacters('👨‍👩‍👧🇸🇪A\u030A')).toBe(3);
});

it('never cuts through a character', () => {
  expect(truncateCharacters('🇸🇪🇳🇴🇩🇰', 2)).toBe('🇸🇪🇳🇴');
});
