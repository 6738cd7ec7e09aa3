import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

import { TapShield } from './doubleTap';

interface Props extends PropsWithChildren {
  label: string;
  onClose(): void;
}

/**
 * Lies over its screen and holds the focus. It gives way to a screen opened on top, such as a
 * check.
 */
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
