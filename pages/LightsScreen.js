import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import LightList from '../components/lights/LightList';
import LightListSkeleton from '../components/lights/LightListSkeleton';
import { selectListedLights } from '../components/lights/lightStates';
import TabScreen from '../components/TabScreen';
import { colors } from '../constants/tokens';
import { translate } from '../i18n';
import { refreshLights, retryConnection } from '../store/thunks/gatewayThunks';

function formatSubtitle(status, lights) {
  if (status === 'loading') return translate('lights.loading');
  if (status === 'failed') return translate('lights.notLoaded');
  if (lights.length === 0) return translate('lights.bulbCount', { count: 0 });
  const count = lights.filter((light) => light.isSelected).length;
  return translate('lights.selectedCount', { count, total: lights.length });
}

export default function LightsScreen() {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.lights.status);
  const lights = useSelector(selectListedLights);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasLights = lights.length > 0;
  const selectedLights = lights.filter((light) => light.isSelected);
  const needsSelection = hasLights && !selectedLights.some((light) => light.reachable);

  async function refreshList() {
    setIsRefreshing(true);
    await dispatch(refreshLights());
    setIsRefreshing(false);
  }

  return (
    <TabScreen
      title={translate('tab.Lights')}
      subtitle={formatSubtitle(isRefreshing ? 'loading' : status, lights)}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raisedSurface}
        />
      }
      // In the footer, the banner does not move the checkboxes under the user's finger.
      footer={
        needsSelection && (
          <Banner
            icon="checkbox-marked-outline"
            message={translate(
              selectedLights.length === 0 ? 'lights.noneSelected' : 'lights.noneReachable',
            )}
          />
        )
      }
    >
      {status === 'loading' && <LightListSkeleton />}
      {status === 'failed' && (
        <EmptyState
          icon="router-wireless-off"
          tone="warning"
          title={translate('lights.failed.title')}
          message={translate('lights.failed.message')}
          actionLabel={translate('common.retry')}
          onAction={() => dispatch(retryConnection())}
        />
      )}
      {status === 'ready' && !hasLights && (
        <EmptyState
          icon="lightbulb-off-outline"
          title={translate('lights.empty.title')}
          message={translate('lights.empty.message')}
          actionLabel={translate('lights.refresh')}
          onAction={refreshList}
        />
      )}
      {hasLights && <LightList lights={lights} onRefresh={refreshList} />}
    </TabScreen>
  );
}
