/**
 * The live sound level with both thresholds. Colored layers slide behind a static mask of bars, so
 * an audio frame changes at most three transforms and causes no layout or React render.
 */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants/tokens';
import { computeMarginDb } from '../../engine/audio/beatDetector';
import useLiveEvent from '../../hooks/useLiveEvent';
import { translate } from '../../i18n';
import { selectIsListening } from './discoSelectors';
import MeterLayer from './MeterLayer';
import MeterMarker from './MeterMarker';
import MeterMask from './MeterMask';

const EMPTY_LEVEL_DB = -100;
/** The change threshold is relative to the music. Without any, it is drawn relative to this level. */
const TYPICAL_LEVEL_DB = -30;
const LEVEL_TIMING = { duration: 70, easing: Easing.linear };

export default function LevelMeter({ sensitivity, silenceDb }) {
  const isListening = useSelector(selectIsListening);
  const idleThresholdDb = Math.max(silenceDb, TYPICAL_LEVEL_DB + computeMarginDb(sensitivity));
  const levelDb = useSharedValue(EMPTY_LEVEL_DB);
  const changeThresholdDb = useSharedValue(idleThresholdDb);
  const silenceThresholdDb = useDerivedValue(() => silenceDb);

  useLiveEvent('level', (frame) => {
    levelDb.set(withTiming(frame.levelDb, LEVEL_TIMING));
    changeThresholdDb.set(frame.changeThresholdDb);
  });

  useEffect(() => {
    if (isListening) return;
    levelDb.set(withTiming(EMPTY_LEVEL_DB));
    changeThresholdDb.set(idleThresholdDb);
  }, [changeThresholdDb, idleThresholdDb, isListening, levelDb]);

  return (
    <View aria-hidden style={styles.clip}>
      <View style={styles.meter}>
        <View style={styles.bars}>
          <View style={styles.layers}>
            <MeterLayer levelDb={silenceThresholdDb} style={styles.aboveSilence} />
            <MeterLayer levelDb={changeThresholdDb} style={styles.aboveChange} />
            <MeterLayer levelDb={levelDb} style={styles.aboveLevel} />
          </View>
          <MeterMask />
        </View>
        <MeterMarker
          levelDb={changeThresholdDb}
          label={translate('disco.meter.change')}
          labelSide="right"
          color="textPrimary"
        />
        <MeterMarker
          levelDb={silenceThresholdDb}
          label={translate('disco.meter.silence')}
          labelSide="left"
          color="warning"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A label may extend into the card's padding, but a marker's layer must not leave the card.
  clip: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  meter: { paddingTop: spacing.lg + spacing.xs },
  bars: { height: spacing.xxl },
  // The margin keeps the layers from showing at the antialiased edge of the mask.
  layers: { flex: 1, margin: 1, backgroundColor: colors.accentDim, overflow: 'hidden' },
  aboveSilence: { backgroundColor: colors.accent },
  aboveChange: { backgroundColor: colors.white },
  aboveLevel: { backgroundColor: colors.border },
});
