import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export const chooseFoundGateway = () => pressControl(/TRÅDFRI gateway/);

export async function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('Security code'), code);
  await pressControl('Pair');
}
