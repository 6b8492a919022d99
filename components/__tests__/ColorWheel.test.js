import { fireEvent, render, screen } from '@testing-library/react-native';
import ColorWheel from '../ColorWheel';

function renderWheel(color) {
  const onChange = jest.fn();
  render(<ColorWheel color={color} onChange={onChange} />);
  return { onChange, wheel: screen.getByRole('adjustable', { name: 'Color wheel' }) };
}

describe('ColorWheel', () => {
  it('describes its color to a screen reader', () => {
    const { wheel } = renderWheel({ h: 270, s: 80, v: 100 });

    expect(wheel).toHaveAccessibilityValue({ text: 'Purple, 270 degrees, saturation 80%' });
  });

  it.each([
    ['increment', { h: 5, s: 95, v: 100 }],
    ['decrement', { h: 335, s: 95, v: 100 }],
    ['saturate', { h: 350, s: 100, v: 100 }],
    ['desaturate', { h: 350, s: 85, v: 100 }],
  ])('applies the %s action within the color ranges', (actionName, expectedColor) => {
    const { onChange, wheel } = renderWheel({ h: 350, s: 95, v: 100 });

    fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedColor);
  });
});
