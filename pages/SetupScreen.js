import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../components/Button';
import Notice from '../components/Notice';
import AddressSheet from '../components/setup/AddressSheet';
import GatewaySearch from '../components/setup/GatewaySearch';
import WelcomeHeader from '../components/setup/WelcomeHeader';
import StackScreen from '../components/StackScreen';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';

export default function SetupScreen({ navigation }) {
  const { network } = useServices();
  const isWifiConnected = useSelector((state) => state.device.isWifiConnected);
  const isForeground = useSelector((state) => state.device.isForeground);
  const [searchCount, setSearchCount] = useState(0);
  const [isAddressSheetVisible, setIsAddressSheetVisible] = useState(false);

  function openPairScreen(target) {
    setIsAddressSheetVisible(false);
    navigation.navigate('Pair', { target });
  }

  return (
    <StackScreen
      footer={
        <Button
          label={translate('address.title')}
          variant="secondary"
          onPress={() => setIsAddressSheetVisible(true)}
        />
      }
    >
      <WelcomeHeader />
      {isWifiConnected ? (
        <GatewaySearch
          // A new key starts a new search: on request, and on return from the system settings.
          key={`${searchCount}-${isForeground}`}
          onSelect={openPairScreen}
          onSearchAgain={() => setSearchCount(searchCount + 1)}
        />
      ) : (
        <Notice
          icon="wifi-off"
          title={translate('setup.noWifi.title')}
          message={translate('setup.noWifi.message')}
          actionLabel={translate('common.retry')}
          onAction={() => network.refresh()}
        />
      )}
      <AddressSheet
        isVisible={isAddressSheetVisible}
        onSubmit={openPairScreen}
        onClose={() => setIsAddressSheetVisible(false)}
      />
    </StackScreen>
  );
}
