import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../controls/Button';

/** A button that mounts `renderSheet(closeSheet)`, so each opening starts with fresh state. */
export function SheetButton({ renderSheet, ButtonComponent = Button, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ButtonComponent {...buttonProps} onPress={openSheet} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
