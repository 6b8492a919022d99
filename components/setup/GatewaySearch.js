/** One search of the local network, and its result. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GATEWAY_NAME } from '../../constants/gateway';
import { colors, sizes, spacing } from '../../constants/tokens';
import useGatewayDiscovery from '../../hooks/useGatewayDiscovery';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import Section from '../Section';
import SkeletonRow from '../SkeletonRow';
import TextButton from '../TextButton';

function SearchIndicator() {
  return (
    <View style={styles.indicator}>
      <ActivityIndicator color={colors.textMuted} />
      <AppText variant="caption" color="textMuted">
        {translate('setup.searching')}
      </AppText>
    </View>
  );
}

export default function GatewaySearch({ onSelect, onSearchAgain }) {
  const { links } = useServices();
  const { status, gateways } = useGatewayDiscovery();
  const isEmpty = gateways.length === 0;

  return (
    <Section
      title={translate('setup.listTitle')}
      action={
        status === 'searching' ? (
          <SearchIndicator />
        ) : (
          <TextButton label={translate('setup.searchAgain')} onPress={onSearchAgain} />
        )
      }
    >
      {!isEmpty && (
        <ListCard>
          {gateways.map((gateway) => (
            <ListRow
              key={gateway.id}
              icon="router-wireless"
              title={GATEWAY_NAME}
              subtitle={joinDetails([gateway.id, gateway.host])}
              onPress={() => onSelect(gateway)}
            />
          ))}
        </ListCard>
      )}
      {isEmpty && status === 'searching' && (
        <ListCard>
          <SkeletonRow />
        </ListCard>
      )}
      {isEmpty && status === 'finished' && (
        <Notice
          icon="router-wireless-off"
          tone="neutral"
          title={translate('setup.noneFound.title')}
          message={translate('setup.noneFound.message')}
        />
      )}
      {status === 'denied' && (
        <Notice
          icon="lan-disconnect"
          title={translate('setup.denied.title')}
          message={translate('setup.denied.message')}
          actionLabel={translate('common.openSettings')}
          onAction={() => links.openSystemSettings()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
