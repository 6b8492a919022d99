/** The hold button and the strobe's status, before a glow in the selected type's first color. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { convertHsvToHex } from '../../utils/color';
import BulbStage from '../BulbStage';
import HoldButton from './HoldButton';
import RadialGlow from './RadialGlow';
import StrobeStatus from './StrobeStatus';

const IDLE_GLOW_OPACITY = 0.4;
const RUNNING_GLOW_OPACITY = 0.8;

export default function StrobeStage({ ringColors, isRunning, hasLights }) {
  return (
    <BulbStage>
      {hasLights && (
        <RadialGlow
          color={convertHsvToHex(ringColors.palette[0])}
          opacity={isRunning ? RUNNING_GLOW_OPACITY : IDLE_GLOW_OPACITY}
        />
      )}
      <View style={styles.content}>
        <HoldButton ringColors={ringColors} isRunning={isRunning} disabled={!hasLights} />
        <StrobeStatus />
      </View>
    </BulbStage>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
