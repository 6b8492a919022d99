import { fireEvent, render, screen } from '@testing-library/react-native';
import CrashScreen from '../CrashScreen';

describe('CrashScreen', () => {
  it('renders without any provider', async () => {
    render(<CrashScreen onRestart={jest.fn()} />);

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('calls onRestart from its button', async () => {
    const onRestart = jest.fn();
    render(<CrashScreen onRestart={onRestart} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Restart Glimbeat' }));

    expect(onRestart).toHaveBeenCalledTimes(1);
  });
});
