/** HSV colors around a disc. SVG has no conic gradient, so a blend is drawn as narrow sectors. */
import { memo } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { convertHsvToHex } from '../../utils/color';

const BLENDED_SECTOR_COUNT = 90;

function blendColors(hexColors) {
  const stops = [...hexColors, hexColors[0]];
  const offsets = stops.map((_, index) => index / hexColors.length);
  return Array.from({ length: BLENDED_SECTOR_COUNT }, (_, index) =>
    interpolateColor(index / BLENDED_SECTOR_COUNT, offsets, stops),
  );
}

/** `turn` is the fraction of the unit circle, clockwise from the top. */
function formatPoint(turn) {
  const angle = 2 * Math.PI * turn;
  return `${Math.sin(angle).toFixed(4)} ${(-Math.cos(angle)).toFixed(4)}`;
}

/** A sector extends under the next one, because antialiasing would show a seam between them. */
function formatSectorPath(index, sectorCount) {
  const startTurn = index / sectorCount;
  const endTurn = Math.min(1, (index + 1) / sectorCount + 1 / BLENDED_SECTOR_COUNT);
  return `M 0 0 L ${formatPoint(startTurn)} A 1 1 0 0 1 ${formatPoint(endTurn)} Z`;
}

function ColorDisc({ palette, isBlended, size }) {
  const hexColors = palette.map(convertHsvToHex);
  const fills = isBlended ? blendColors(hexColors) : hexColors;

  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2">
      {fills.map((fill, index) =>
        index === 0 ? (
          <Circle key={index} r={1} fill={fill} />
        ) : (
          <Path key={index} d={formatSectorPath(index, fills.length)} fill={fill} />
        ),
      )}
    </Svg>
  );
}

export default memo(ColorDisc);
