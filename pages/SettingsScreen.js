import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import ConnectionBanner from '../components/ConnectionBanner';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Section from '../components/Section';
import GatewayCard from '../components/settings/GatewayCard';
import ListeningSection from '../components/settings/ListeningSection';
import { SHORTCUT_ICONS } from '../components/settings/shortcutIcons';
import StackScreen from '../components/StackScreen';
import SwitchRow from '../components/SwitchRow';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { ACTION_NAMES } from '../store/runAction';
import { updatePrefs } from '../store/slices/settingsSlices';

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { appVersion, platform } = useServices();
  const shouldRestoreLights = useSelector((state) => state.prefs.shouldRestoreLights);

  return (
    <StackScreen title={translate('common.settings')}>
      <ConnectionBanner />
      <GatewayCard />
      <ListeningSection />
      <Section title={translate('settings.lights')}>
        <ListCard>
          <SwitchRow
            label={translate('settings.restoreLights')}
            description={translate('settings.restoreLights.description')}
            value={shouldRestoreLights}
            onChange={(isEnabled) => dispatch(updatePrefs({ shouldRestoreLights: isEnabled }))}
          />
        </ListCard>
      </Section>
      <Section title={translate(`settings.shortcuts.${platform}`)}>
        <ListCard>
          {ACTION_NAMES.map((actionName) => (
            <ListRow
              key={actionName}
              icon={SHORTCUT_ICONS[actionName]}
              title={translate(`shortcut.${actionName}.name`)}
              onPress={() => navigation.navigate('Shortcut', { actionName })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={translate('settings.about')}>
        <ListCard>
          <ListRow
            icon="email-outline"
            title={translate('feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon="shield-check-outline"
            title={translate('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <AppText variant="caption" color="textMuted" style={styles.version}>
        {translate('settings.version', { version: appVersion })}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
