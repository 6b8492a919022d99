/** The tempo, and the switch that lets Disco find it in the music. */
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import ListCard from '../ListCard';
import SwitchRow from '../SwitchRow';
import TempoRow from './TempoRow';

export default function TempoCard() {
  const [beatSync, setBeatSync] = useModeSetting('disco', 'beatSync');
  return (
    <ListCard>
      <TempoRow />
      <SwitchRow
        label={translate('disco.beatSync')}
        description={translate('disco.beatSync.description')}
        value={beatSync}
        onChange={setBeatSync}
      />
    </ListCard>
  );
}
