/** The icon, heading and one-line explanation that open a Settings sub-page. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import AppText from '../AppText';
import IconTile from '../IconTile';

const ICON_SIZE = 56;

export default function PageIntro({ icon, heading, text }) {
  return (
    <View style={styles.intro}>
      <IconTile name={icon} size={ICON_SIZE} />
      <View style={styles.text}>
        <AppText variant="heading">{heading}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs },
});
