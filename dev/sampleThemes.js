/** User themes for tests and screenshots. */

function createUserTheme(id, name, hues, sourceImage = false) {
  const colors = hues.map((h) => ({ h, s: 75, v: 100 }));
  return { id, name, colors, builtIn: false, sourceImage, createdAt: 0, updatedAt: 0 };
}

export const SUNSET_THEME = createUserTheme(
  'sunset',
  'Lisbon sunset',
  [5, 28, 330, 268, 235],
  true,
);

export const TWELVE_COLOR_THEME = createUserTheme(
  'birthday',
  'Crayfish party in the garden',
  Array.from({ length: 12 }, (_, index) => index * 30),
);
