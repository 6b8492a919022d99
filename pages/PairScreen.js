import GatewayLabelPicture from '../components/setup/GatewayLabelPicture';
import PairForm from '../components/setup/PairForm';

export default function PairScreen({ route }) {
  return <PairForm target={route.params.target} header={<GatewayLabelPicture />} />;
}
