import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Section from '../components/Section';
import PageIntro from '../components/settings/PageIntro';
import StackScreen from '../components/StackScreen';
import { translate } from '../i18n';

const SECTIONS = [
  {
    name: 'privacy',
    tone: 'accent',
    topics: [
      { name: 'microphone', icon: 'microphone' },
      { name: 'network', icon: 'router-wireless' },
      { name: 'photos', icon: 'image-outline' },
      { name: 'storage', icon: 'cellphone-lock' },
    ],
  },
  {
    name: 'safety',
    tone: 'warning',
    topics: [
      { name: 'seizures', icon: 'flash-alert' },
      { name: 'flashRate', icon: 'speedometer' },
      { name: 'stop', icon: 'stop-circle-outline' },
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <StackScreen title={translate('privacy.title')}>
      <PageIntro
        icon="shield-check-outline"
        heading={translate('privacy.heading')}
        text={translate('privacy.introduction')}
      />
      {SECTIONS.map(({ name, tone, topics }) => (
        <Section key={name} title={translate(`privacy.section.${name}`)}>
          <ListCard>
            {topics.map((topic) => (
              <ListRow
                key={topic.name}
                icon={topic.icon}
                tone={tone}
                title={translate(`privacy.${topic.name}.title`)}
                subtitle={translate(`privacy.${topic.name}.text`)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </StackScreen>
  );
}
