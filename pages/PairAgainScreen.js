/** Shown when the gateway no longer accepts the stored credentials. */
import { useSelector } from 'react-redux';
import Notice from '../components/Notice';
import GatewayLabelPicture from '../components/setup/GatewayLabelPicture';
import PairForm from '../components/setup/PairForm';
import TextButton from '../components/TextButton';
import useGatewayDiscovery from '../hooks/useGatewayDiscovery';
import { translate } from '../i18n';

export default function PairAgainScreen({ navigation }) {
  const storedGateway = useSelector((state) => state.gateway);
  // After weeks without use, the gateway's address can have changed as well.
  const { gateways } = useGatewayDiscovery();
  const target = gateways.find(({ id }) => id === storedGateway.id) ?? storedGateway;

  return (
    <PairForm
      target={target}
      header={
        <>
          <Notice
            icon="key-variant"
            title={translate('pair.again.title')}
            message={translate('pair.again.message')}
          />
          <GatewayLabelPicture />
        </>
      }
    >
      <TextButton
        label={translate('pair.again.otherGateway')}
        onPress={() => navigation.navigate('Setup')}
      />
    </PairForm>
  );
}
