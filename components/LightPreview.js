/**
 * One hanging bulb for each selected light. While `mode` runs, they glow as the real ones do;
 * otherwise they are dark, before a hint of the mode's colors. `children` are badges.
 */
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../constants/tokens';
import useIsScreenVisible from '../hooks/useIsScreenVisible';
import useModePalette from '../hooks/useModePalette';
import { translate } from '../i18n';
import { selectActiveLightIds, selectIsPaused } from '../store/selectors';
import { convertHsvToHex } from '../utils/color';
import AppText from './AppText';
import Badge from './Badge';
import { MAX_BULB_COUNT } from './HangingBulb';
import IconTile from './IconTile';
import LiveBulb from './LiveBulb';
import PreviewFrame from './PreviewFrame';

const DEFAULT_HEIGHT = 190;

export default function LightPreview({ mode, height = DEFAULT_HEIGHT, children }) {
  const lightIds = useSelector(selectActiveLightIds);
  const hasSelection = useSelector((state) => state.selection.lightIds.length > 0);
  const isRunning = useSelector((state) => state.session.mode === mode && !selectIsPaused(state));
  const isVisible = useIsScreenVisible();
  const palette = useModePalette(mode);

  if (lightIds.length === 0) {
    return (
      <PreviewFrame height={height}>
        <View style={styles.empty}>
          <IconTile name="lightbulb-off-outline" tone="neutral" />
          <AppText variant="bodyStrong" color="textSecondary" style={styles.emptyMessage}>
            {translate(hasSelection ? 'preview.noReachableLights' : 'preview.noLights')}
          </AppText>
        </View>
      </PreviewFrame>
    );
  }

  const shownIds = lightIds.slice(0, MAX_BULB_COUNT);
  const hiddenCount = lightIds.length - shownIds.length;

  return (
    <View>
      <PreviewFrame
        accessible
        role="img"
        aria-label={translate('preview.label', { count: lightIds.length })}
        height={height}
      >
        {shownIds.map((lightId, index) => (
          <LiveBulb
            key={lightId}
            lightId={lightId}
            isLive={isRunning && isVisible}
            idleColor={convertHsvToHex(
              palette[Math.floor((index * palette.length) / shownIds.length)],
            )}
            index={index}
            bulbCount={shownIds.length}
            frameHeight={height}
          />
        ))}
      </PreviewFrame>
      {hiddenCount > 0 && (
        <Badge
          label={translate('preview.moreLights', { count: hiddenCount })}
          style={styles.count}
        />
      )}
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  emptyMessage: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  count: { position: 'absolute', top: spacing.sm, right: spacing.md },
  badges: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
