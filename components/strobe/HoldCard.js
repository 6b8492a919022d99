/** The hold button before a glow in the selected type's first color, and the strobe's status. */
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../constants/tokens';
import { selectIsPaused } from '../../store/selectors';
import { convertHsvToHex } from '../../utils/color';
import PreviewFrame from '../PreviewFrame';
import HoldButton from './HoldButton';
import RadialGlow from './RadialGlow';
import StrobeStatus from './StrobeStatus';

const IDLE_GLOW_OPACITY = 0.45;
const LIT_GLOW_OPACITY = 0.8;

export default function HoldCard({ ringColors, hasLights }) {
  const isLit = useSelector((state) => state.session.mode === 'strobe' && !selectIsPaused(state));
  const glowColor = convertHsvToHex(ringColors.palette[0]);

  return (
    <PreviewFrame>
      <View style={styles.buttonArea}>
        {hasLights && (
          <RadialGlow color={glowColor} opacity={isLit ? LIT_GLOW_OPACITY : IDLE_GLOW_OPACITY} />
        )}
        <HoldButton ringColors={ringColors} isLit={isLit} disabled={!hasLights} />
      </View>
      <StrobeStatus />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the glow room to fade beyond the button.
  buttonArea: {
    alignItems: 'center',
    paddingVertical: spacing.xxl + spacing.lg,
    marginTop: -spacing.xxl,
    marginBottom: -(spacing.xxl + spacing.sm),
  },
});
