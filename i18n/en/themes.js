export default {
  'colorWheel.label': 'Color wheel',
  'colorWheel.value': 'Hue %{hue}°, saturation %{saturation}%',
  'colorWheel.saturate': 'More saturated',
  'colorWheel.desaturate': 'Less saturated',
};
