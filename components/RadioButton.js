/** One option of a radio group, with the selection haptic. The caller draws it. */
import useServices from '../hooks/useServices';
import Touchable from './Touchable';

export default function RadioButton({ isSelected, onSelect, ...touchableProps }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...touchableProps} />
  );
}
