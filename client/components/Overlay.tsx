import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

import { TapShield } from './doubleTap';

interface Props extends PropsWithChildren {
  label: string;
  onClose(): void;
}

/** A modal that holds the focus. It hides while another screen, such as a check, is on top. */
export function Overlay({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={useIsFocused()}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
    </Modal>
  );
}
