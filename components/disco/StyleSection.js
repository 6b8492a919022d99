/** How the lights change: the transition, and Auto Disco with its burst style. */
import { AUTO_STYLES, TRANSITIONS } from '../../constants/options';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import ListCard from '../ListCard';
import Section from '../Section';
import SwitchRow from '../SwitchRow';
import StyleChoice from './StyleChoice';

export default function StyleSection() {
  const [autoDisco, setAutoDisco] = useModeSetting('disco', 'autoDisco');

  return (
    <Section title={translate('disco.style')}>
      <ListCard>
        <StyleChoice fieldName="transition" values={TRANSITIONS} />
        <>
          <SwitchRow
            label={translate('disco.autoDisco')}
            description={translate('disco.autoDisco.description')}
            value={autoDisco}
            onChange={setAutoDisco}
          />
          {autoDisco && <StyleChoice fieldName="autoStyle" values={AUTO_STYLES} />}
        </>
      </ListCard>
    </Section>
  );
}
