import { useState } from 'react';
import { useSelector } from 'react-redux';
import Section from '../components/Section';
import TabScreen from '../components/TabScreen';
import NewThemeCard from '../components/themes/NewThemeCard';
import ThemeCard from '../components/themes/ThemeCard';
import ThemeGrid from '../components/themes/ThemeGrid';
import ThemeSheet from '../components/themes/ThemeSheet';
import { BUILT_IN_THEMES } from '../constants/builtInThemes';
import { translate } from '../i18n';

export default function ThemesScreen({ navigation }) {
  const userThemes = useSelector((state) => state.themes);
  // A closed sheet keeps its theme, so that its content stays while it fades out.
  const [sheet, setSheet] = useState(null);

  function renderCard(theme) {
    return (
      <ThemeCard
        key={theme.id}
        theme={theme}
        onPress={() => setSheet({ theme, isVisible: true })}
      />
    );
  }

  return (
    <TabScreen
      title={translate('tab.Themes')}
      subtitle={translate('themes.count', { count: userThemes.length + BUILT_IN_THEMES.length })}
    >
      <Section title={translate('themes.yours')}>
        <ThemeGrid>
          {userThemes.map(renderCard)}
          <NewThemeCard
            hasHint={userThemes.length === 0}
            onPress={() => navigation.navigate('ThemeEditor')}
          />
        </ThemeGrid>
      </Section>
      <Section title={translate('themes.builtIn')}>
        <ThemeGrid>{BUILT_IN_THEMES.map(renderCard)}</ThemeGrid>
      </Section>
      {sheet && (
        <ThemeSheet
          {...sheet}
          onDelete={() => setSheet({ ...sheet, isConfirmingDelete: true })}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </TabScreen>
  );
}
