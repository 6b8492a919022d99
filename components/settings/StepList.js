/** Numbered instructions. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import AppText from '../AppText';
import ListCard from '../ListCard';

const NUMBER_DIAMETER = 28;

export default function StepList({ steps }) {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="badge" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  number: {
    width: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
});
