import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PARTY_THEME } from '../../constants/builtInThemes';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { clampToRange } from '../../utils/math';
import AppText from '../AppText';
import BulbScene from '../BulbScene';

/** What the rest of the screen needs to show a gateway without scrolling. */
const RESERVED_HEIGHT = 600;
const SCENE_HEIGHT_RANGE = { min: 140, max: 300 };

export default function WelcomeHeader() {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <BulbScene
        colors={PARTY_THEME.colors}
        height={clampToRange(height - RESERVED_HEIGHT, SCENE_HEIGHT_RANGE)}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {translate('common.appName')}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {translate('setup.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingBottom: spacing.sm },
  text: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { textAlign: 'center' },
});
