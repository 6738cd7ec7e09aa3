import type { PropsWithChildren } from 'react';

import { type Accent, space } from '@/constants/theme';

import { Button } from '../Button';
import { Page } from '../Page';
import { CountdownBar, type CountdownProps } from './Countdown';
import { Ripples } from './Ripples';
import { useHasPainted } from './useHasPainted';

export interface Frame {
  accent: Accent;
  countdown: CountdownProps;
  exit: { label: string; onPress(): void };
}

interface Props extends Frame, PropsWithChildren {
  /** The centre of the dial, for a task that shows one in place of the countdown bar. */
  dialY?: number;
  /** The space kept free above the exit. */
  clearance?: number;
}

/** What surrounds every task: the backdrop, the countdown and the exit. */
export function CheckFrame(props: Props) {
  const { accent, countdown, exit, dialY, clearance = space.md } = props;
  const ripples = useHasPainted() && <Ripples accent={accent} />;
  return (
    <Page
      backdrop={{ accent, centerY: dialY, children: ripples }}
      header={dialY === undefined && <CountdownBar {...countdown} />}
      footer={<Button look="quietLink" small {...exit} style={{ marginTop: clearance }} />}
    >
      {props.children}
    </Page>
  );
}
