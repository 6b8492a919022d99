/** The hanging bulbs as an illustration: one lit bulb for each HSV color. */
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { convertHsvToHex } from '../utils/color';
import HangingBulb, { MAX_BULB_COUNT } from './HangingBulb';
import PreviewFrame from './PreviewFrame';

function LitBulb({ hexColor, ...layout }) {
  const color = useDerivedValue(() => hexColor);
  const glow = useSharedValue(1);
  return <HangingBulb color={color} glow={glow} {...layout} />;
}

export default function BulbScene({ colors, height }) {
  const hexColors = colors.slice(0, MAX_BULB_COUNT).map(convertHsvToHex);
  return (
    <PreviewFrame aria-hidden height={height}>
      {hexColors.map((hexColor, index) => (
        <LitBulb
          key={index}
          hexColor={hexColor}
          index={index}
          bulbCount={hexColors.length}
          frameHeight={height}
        />
      ))}
    </PreviewFrame>
  );
}
