/**
 * The read-only themes. A bulb shows chromaticity only, so every color has full value, and hues are
 * far enough apart to stay distinct on a wall. Stored settings refer to the ids: never change one.
 */

function createBuiltInTheme(id, name, hueSaturationPairs) {
  const colors = hueSaturationPairs.map(([h, s]) => ({ h, s, v: 100 }));
  return { id, name, colors, builtIn: true, sourceImage: false, createdAt: 0, updatedAt: 0 };
}

export const PARTY_THEME = createBuiltInTheme('6b1f0c52-7d0e-4a41-9c11-000000000001', 'Party', [
  [340, 100],
  [25, 100],
  [52, 100],
  [140, 100],
  [210, 100],
  [272, 100],
]);

const CANDLELIGHT_THEME = createBuiltInTheme(
  '6b1f0c52-7d0e-4a41-9c11-000000000002',
  'Candlelight',
  [
    [16, 95],
    [23, 90],
    [29, 82],
    [33, 72],
    [37, 58],
  ],
);

export const OCEAN_THEME = createBuiltInTheme('6b1f0c52-7d0e-4a41-9c11-000000000003', 'Ocean', [
  [236, 100],
  [216, 100],
  [200, 100],
  [184, 95],
  [164, 85],
]);

const FOREST_THEME = createBuiltInTheme('6b1f0c52-7d0e-4a41-9c11-000000000004', 'Forest', [
  [152, 100],
  [122, 95],
  [92, 90],
  [68, 85],
  [44, 80],
]);

export const BUILT_IN_THEMES = [PARTY_THEME, CANDLELIGHT_THEME, OCEAN_THEME, FOREST_THEME];

/** Replaces a theme that was deleted while in use. */
export const FALLBACK_THEME = BUILT_IN_THEMES[0];
