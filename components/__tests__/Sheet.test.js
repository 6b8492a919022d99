import { fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PickerSheet from '../PickerSheet';
import Sheet from '../Sheet';

jest.useFakeTimers();

function renderSheet() {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Sleep timer" onClose={onClose} />);
  return onClose;
}

function dragHeader(event) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [event]);
}

describe('Sheet', () => {
  it('closes when the scrim is pressed', () => {
    const onClose = renderSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on the Android back button', () => {
    const onClose = renderSheet();

    fireEvent(screen.getByText('Sleep timer'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a long drag', { translationY: 120, velocityY: 0 }],
    ['a fast swipe', { translationY: 20, velocityY: 1200 }],
  ])('closes after %s down', (description, event) => {
    const onClose = renderSheet();

    dragHeader(event);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a short, slow drag', () => {
    const onClose = renderSheet();

    dragHeader({ translationY: 40, velocityY: 100 });

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('a second Sheet', () => {
  function TwoSheets({ isFirstVisible, isSecondVisible }) {
    return (
      <>
        <Sheet isVisible={isFirstVisible} title="First" />
        <Sheet isVisible={isSecondVisible} title="Second" />
      </>
    );
  }

  function openBothSheets() {
    render(<TwoSheets isFirstVisible isSecondVisible={false} />);
    screen.rerender(<TwoSheets isFirstVisible isSecondVisible />);
  }

  it('is not presented while the first is open', () => {
    openBothSheets();

    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  it('is presented once the first has closed', () => {
    openBothSheets();

    screen.rerender(<TwoSheets isFirstVisible={false} isSecondVisible />);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

describe('PickerSheet', () => {
  const options = [
    { value: null, label: 'Off' },
    { value: 15, label: '15 min' },
    { value: 30, label: '30 min' },
  ];

  it.each([
    ['null', null],
    ['15', 15],
  ])(
    'converts the picker value "%s" back to the type of its option',
    (pickerValue, expectedValue) => {
      const onChange = jest.fn();
      render(
        <PickerSheet
          isVisible
          title="Sleep timer"
          options={options}
          value={30}
          onChange={onChange}
        />,
      );

      fireEvent(screen.getByLabelText('Sleep timer'), 'valueChange', pickerValue);

      expect(onChange).toHaveBeenCalledWith(expectedValue);
    },
  );
});
