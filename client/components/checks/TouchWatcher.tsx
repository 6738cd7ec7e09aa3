import type { PropsWithChildren } from 'react';

import { Column } from '../Layout';

interface Props extends PropsWithChildren {
  /** A finger went down or came up. `touching` tells whether any is down now. */
  onTouch(touching: boolean): void;
}

/** Fills its parent and reports the touches inside it, without taking them. */
export function TouchWatcher({ onTouch, children }: Props) {
  return (
    <Column
      fill
      collapsable={false}
      onTouchStart={() => onTouch(true)}
      onTouchEnd={({ nativeEvent }) => onTouch(nativeEvent.touches.length > 0)}
      onTouchCancel={() => onTouch(false)}
      onPointerDown={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onTouch(true)}
      onPointerUp={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onTouch(false)}
    >
      {children}
    </Column>
  );
}
