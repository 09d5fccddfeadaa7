import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetFrame } from '../../components/ui/layout/SheetFrame';
import { useHardwareBack } from '../../components/ui/layout/useHardwareBack';
import { useAnnouncement } from '../../components/ui/useAnnouncement';

/** Not a Modal: iOS refuses to present one while another is open or still closing. */
export function SafetySheet({ title, footer, onClose, children }) {
  useHardwareBack(onClose);
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View role="dialog" style={StyleSheet.absoluteFill}>
      <SheetFrame title={title} footer={footer} onClose={onClose}>
        {children}
      </SheetFrame>
    </View>
  );
}
