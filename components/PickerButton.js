/** Opens a PickerSheet. `renderContent` draws the button from the selected option's label. */
import { useState } from 'react';
import PickerSheet from './PickerSheet';
import Touchable from './Touchable';

export default function PickerButton({ label, renderContent, style, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = sheetProps.options.find(({ value }) => value === sheetProps.value)?.label;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {renderContent(valueText)}
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
