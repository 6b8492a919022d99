/** The content of the Lights screen once at least one bulb has been read. */
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { setLightsSelected } from '../../store/thunks/lightThunks';
import AppText from '../AppText';
import ListCard from '../ListCard';
import Section from '../Section';
import TextButton from '../TextButton';
import AllLightsCard from './AllLightsCard';
import BulbRow from './BulbRow';
import GroupCard from './GroupCard';

export default function LightList({ lights, onRefresh }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const groups = useSelector((state) => state.lights.groups);

  const changeSelection = useCallback(
    (changedLights, isSelected) => {
      const lightIds = changedLights.map(({ id }) => id);
      haptics.playSelection();
      dispatch(setLightsSelected(lightIds, isSelected));
    },
    [dispatch, haptics],
  );

  return (
    <>
      <AllLightsCard lights={lights} />
      {groups.length > 0 && (
        <Section title={translate('lights.groups')}>
          <View style={styles.grid}>
            {groups.map((group) => (
              <GroupCard
                key={group.id}
                name={group.name}
                lights={lights.filter(({ id }) => group.lightIds.includes(id))}
                onSelect={changeSelection}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={translate('lights.bulbs')}>
        <ListCard>
          {lights.map((light) => (
            <BulbRow key={light.id} light={light} onSelect={changeSelection} />
          ))}
        </ListCard>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {translate('lights.missingBulbHint')}
        </AppText>
        <TextButton icon="refresh" label={translate('lights.refresh')} onPress={onRefresh} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  hint: { textAlign: 'center' },
});
