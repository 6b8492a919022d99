/** The underside of the gateway, with the security code outlined on its label. */
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { SECURITY_CODE_LENGTH } from '../../constants/limits';
import { colors, fontFamilies } from '../../constants/tokens';
import { translate } from '../../i18n';
import PreviewFrame from '../PreviewFrame';

const WINDOW_HEIGHT_FRACTION = 0.24;

export default function GatewayLabelPicture() {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <PreviewFrame aria-hidden>
      <Svg width="100%" height={height} viewBox="-170 -110 340 220">
        <Defs>
          <RadialGradient id="gatewayGlow">
            <Stop offset="0.4" stopColor={colors.accent} stopOpacity={0.18} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={170} fill="url(#gatewayGlow)" />
        <Circle r={90} fill={colors.textPrimary} fillOpacity={0.92} />
        <Rect x={-68} y={-43} width={136} height={86} rx={10} fill={colors.white} />
        <Rect x={-57} y={-33} width={68} height={5} rx={2.5} fill={colors.textSecondary} />
        <Rect x={-57} y={-23} width={96} height={5} rx={2.5} fill={colors.textSecondary} />
        <Rect
          x={-57}
          y={-8}
          width={114}
          height={41}
          rx={7}
          fill="none"
          stroke={colors.accentDim}
          strokeWidth={2.5}
        />
        <Text x={-48} y={8} fontFamily={fontFamilies.strong} fontSize={10} fill={colors.track}>
          {translate('pair.printedLabel')}
        </Text>
        {Array.from({ length: SECURITY_CODE_LENGTH }, (_, index) => (
          <Circle key={index} cx={-46 + index * 6} cy={20} r={1.8} fill={colors.background} />
        ))}
      </Svg>
    </PreviewFrame>
  );
}
