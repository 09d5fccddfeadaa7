import { useContext } from 'react';
import { Modal } from 'react-native';

import { SheetHeaderContext, SheetSuspensionContext } from './SheetContext';
import { SheetFrame } from './SheetFrame';

/** A sheet that blocks the screen below it. The scrim and Android's back button call `onClose`. */
export function ModalSheet({ isVisible, title, footer, onClose, children }) {
  const isSuspended = useContext(SheetSuspensionContext);
  const header = useContext(SheetHeaderContext);

  return (
    <Modal
      visible={isVisible && !isSuspended}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SheetFrame title={title} header={header} footer={footer} onClose={onClose}>
        {children}
      </SheetFrame>
    </Modal>
  );
}
