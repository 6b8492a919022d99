/** The title and optional subtitle that fill the middle of a row. */
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

export default function RowText({ title, subtitle, ...textProps }) {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong" {...textProps}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted" {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
