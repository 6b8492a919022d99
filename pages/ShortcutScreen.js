/** How to set up one link action: with Siri on iOS, as a launcher shortcut on Android. */
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Section from '../components/Section';
import PageIntro from '../components/settings/PageIntro';
import { SHORTCUT_ICONS } from '../components/settings/shortcutIcons';
import StepList from '../components/settings/StepList';
import StackScreen from '../components/StackScreen';
import { spacing } from '../constants/tokens';
import useCopyText from '../hooks/useCopyText';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { formatActionUrl, runAction } from '../store/runAction';

export default function ShortcutScreen({ route }) {
  const { actionName } = route.params;
  const dispatch = useDispatch();
  const { platform } = useServices();
  const copyText = useCopyText();

  const url = formatActionUrl(actionName);
  const name = translate(`shortcut.${actionName}.name`);
  const phrase = translate(`shortcut.${actionName}.phrase`);

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={translate('shortcut.tryIt')}
        icon="play"
        variant="secondary"
        onPress={() => dispatch(runAction(actionName))}
        style={styles.button}
      />
      <Button
        label={translate('shortcut.copyLink')}
        icon="content-copy"
        onPress={() => copyText(url, translate('shortcut.linkCopied'))}
        style={styles.button}
      />
    </View>
  );

  return (
    <StackScreen title={name} footer={footer}>
      <PageIntro
        icon={SHORTCUT_ICONS[actionName]}
        heading={url}
        text={translate(`shortcut.${actionName}.description`)}
      />
      <Section title={translate(`shortcut.${platform}.title`)}>
        <StepList steps={translate(`shortcut.${platform}.steps`, { name, phrase })} />
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {translate(`shortcut.${platform}.note`)}
        </AppText>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  note: { paddingHorizontal: spacing.xs },
});
