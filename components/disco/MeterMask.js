/** A cover in the card's color with one rounded hole per bar. The meter's layers show through. */
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { BAR_COUNT } from './meterScale';

const BAR_PITCH = 9;
const BAR_RADIUS = 3;
const WIDTH = BAR_COUNT * BAR_PITCH;
const HEIGHT = 32;
/** From the top or bottom edge to the center of a bar's rounded end. */
const END_INSET = 6;

function buildBarPath(index) {
  const left = (index + 0.5) * BAR_PITCH - BAR_RADIUS;
  const arc = `a${BAR_RADIUS} ${BAR_RADIUS} 0 0 1`;
  const width = 2 * BAR_RADIUS;
  return `M${left} ${END_INSET} ${arc} ${width} 0 V${HEIGHT - END_INSET} ${arc} ${-width} 0 Z`;
}

const BAR_PATHS = Array.from({ length: BAR_COUNT }, (_, index) => buildBarPath(index));
const MASK_PATH = `M0 0 H${WIDTH} V${HEIGHT} H0 Z ${BAR_PATHS.join(' ')}`;

export default function MeterMask() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d={MASK_PATH} fill={colors.surface} fillRule="evenodd" />
    </Svg>
  );
}
