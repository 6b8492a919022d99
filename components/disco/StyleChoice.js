/** Selects one of `values` for a field of DiscoSettings, and describes the selected one. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import AppText from '../AppText';
import SegmentedControl from '../SegmentedControl';

export default function StyleChoice({ fieldName, values }) {
  const [selectedValue, setSelectedValue] = useModeSetting('disco', fieldName);
  const options = values.map((value) => ({
    value,
    label: translate(`disco.${fieldName}.${value}`),
  }));

  return (
    <View style={styles.choice}>
      <SegmentedControl
        label={translate(`disco.${fieldName}`)}
        options={options}
        value={selectedValue}
        onChange={setSelectedValue}
      />
      <AppText variant="caption" color="textMuted">
        {translate(`disco.${fieldName}.${selectedValue}.description`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, paddingVertical: spacing.sm },
});
