/** A horizontal list of every theme. It extends over its parent's padding, to the screen's edges. */
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, maxFontScales, radii, spacing } from '../constants/tokens';
import { translate } from '../i18n';
import { selectAllThemes } from '../store/selectors';
import { clampToRange } from '../utils/math';
import AppText from './AppText';
import GradientBar from './GradientBar';
import RadioButton from './RadioButton';

const TILE_WIDTH = 96;
const TILE_GAP = spacing.sm;
/** Kept in view on each side of the selected tile, to show that the list continues. */
const SCROLL_MARGIN = spacing.xl;
const SCROLL_THROTTLE_MS = 16;

export default function ThemePicker({ themeId, onChange }) {
  const themes = useSelector(selectAllThemes);
  const { fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * clampToRange(fontScale, { min: 1, max: maxFontScales.compact });
  const scrollRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [listWidth, setListWidth] = useState(0);
  const selectedIndex = themes.findIndex((theme) => theme.id === themeId);

  // Scrolls by the smallest distance that brings the selected tile into view.
  useEffect(() => {
    if (listWidth === 0) return;
    const tileLeft = spacing.lg + selectedIndex * (tileWidth + TILE_GAP);
    const offsetRange = {
      min: tileLeft + tileWidth + SCROLL_MARGIN - listWidth,
      max: Math.max(0, tileLeft - SCROLL_MARGIN),
    };
    scrollRef.current.scrollTo({ x: clampToRange(scrollOffsetRef.current, offsetRange) });
  }, [listWidth, selectedIndex, tileWidth]);

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={translate('tab.Themes')}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      style={styles.list}
      contentContainerStyle={styles.tiles}
    >
      {themes.map((theme, index) => (
        <RadioButton
          key={theme.id}
          isSelected={index === selectedIndex}
          onSelect={() => onChange(theme.id)}
          style={[
            styles.tile,
            { width: tileWidth },
            index === selectedIndex && styles.selectedTile,
          ]}
        >
          <GradientBar colors={theme.colors} style={styles.gradient} />
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.name}
          >
            {theme.name}
          </AppText>
        </RadioButton>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: TILE_GAP, paddingHorizontal: spacing.lg },
  tile: {
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { padding: 5, borderWidth: 2, borderColor: colors.accent },
  gradient: { height: 38 },
  name: { paddingLeft: spacing.xs },
});
