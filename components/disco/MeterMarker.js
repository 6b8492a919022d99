/** A threshold line on the level meter, with its label on the `labelSide` 'left' or 'right'. */
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/tokens';
import AppText from '../AppText';
import MeterLayer from './MeterLayer';

const LINE_WIDTH = 2;
const LABEL_WIDTH = 80;

export default function MeterMarker({ levelDb, label, labelSide, color }) {
  return (
    <MeterLayer levelDb={levelDb}>
      <View style={[styles.line, { backgroundColor: colors[color] }]} />
      <AppText variant="badge" color={color} style={[styles.label, styles[labelSide]]}>
        {label}
      </AppText>
    </MeterLayer>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: LINE_WIDTH, marginLeft: -LINE_WIDTH / 2, borderRadius: LINE_WIDTH / 2 },
  label: { position: 'absolute', width: LABEL_WIDTH, paddingHorizontal: spacing.xs + LINE_WIDTH },
  left: { left: -LABEL_WIDTH, textAlign: 'right' },
  right: { left: 0 },
});
