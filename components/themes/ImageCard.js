/** The image that the draft's colors came from, with the number of colors to take from it. */
import { Image, StyleSheet, View } from 'react-native';
import { THEME_COLOR_COUNT_RANGE } from '../../constants/limits';
import { radii, sizes, spacing } from '../../constants/tokens';
import useAnnouncement from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import AppText from '../AppText';
import Card from '../Card';
import RowText from '../RowText';
import SliderRow from '../SliderRow';
import TextButton from '../TextButton';

/** Returns null if the image has as many colors as were requested. */
function describeShortfall({ colors, colorCount }) {
  if (colors.length === colorCount) return null;
  if (colors.length > 1) return translate('image.fewerColors', { count: colors.length });
  return translate(colors[0].s === 0 ? 'image.colorless' : 'image.singleColor');
}

export default function ImageCard({ image, onColorCountChange, onUndo }) {
  const shortfallMessage = describeShortfall(image);
  useAnnouncement(shortfallMessage);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Image
          source={{ uri: image.uri }}
          accessibilityIgnoresInvertColors
          style={styles.thumbnail}
        />
        <RowText title={translate('image.applied')} />
        <TextButton icon="undo" label={translate('image.undo')} onPress={onUndo} />
      </View>
      {image.colors.length > 1 && (
        <SliderRow
          label={translate('image.colorCount')}
          valueText={String(image.colorCount)}
          value={image.colorCount}
          range={THEME_COLOR_COUNT_RANGE}
          onChange={onColorCountChange}
        />
      )}
      {shortfallMessage && (
        <AppText variant="caption" color="warning">
          {shortfallMessage}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.small },
});
