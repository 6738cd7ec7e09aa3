import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, use } from 'react';
import { Modal } from 'react-native';

import { TapShield } from './doubleTap';

interface Props extends PropsWithChildren {
  label: string;
  onClose(): void;
}

function ModalWindow({ label, onClose, visible, children }: Props & { visible: boolean }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
    </Modal>
  );
}

function WhileFocused(props: Props) {
  return <ModalWindow {...props} visible={useIsFocused()} />;
}

/**
 * A modal that holds the focus. In a navigator it hides while another screen, such as a check, is
 * on top.
 */
export function Overlay(props: Props) {
  return use(NavigationContext) ? <WhileFocused {...props} /> : <ModalWindow {...props} visible />;
}
