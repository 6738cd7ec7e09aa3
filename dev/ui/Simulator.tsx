import './phone.css';
import './panel.css';

import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

import { ControlPanel } from './ControlPanel';
import { LockScreen, PoweredOff, RingingScreen, StatusBar } from './SystemScreens';
import { SystemSheet } from './SystemSheet';
import { type PhoneProps, useSnapshot } from './usePhone';

const PHONE = { width: 390, height: 844 };
const PANEL = { width: 400, gap: 56 };
const MARGIN = 24;

/**
 * On a wide window the screen sits in a frame beside the panel. On a narrow one it is the window.
 */
function useGeometry() {
  const window = useWindowDimensions();
  const spare = window.width - PHONE.width - PANEL.gap - PANEL.width;
  const wide = spare >= 2 * MARGIN;
  const width = wide ? PHONE.width : window.width;
  const height = wide ? Math.min(PHONE.height, window.height - 2 * MARGIN) : window.height;
  const notched = wide || height >= 700;
  return {
    wide,
    left: wide ? Math.round(spare / 2) : 0,
    top: Math.round((window.height - height) / 2),
    frame: { x: 0, y: 0, width, height },
    insets: { top: notched ? 46 : 24, bottom: notched ? 22 : 0, left: 0, right: 0 },
  };
}

const cssVariables = (values: Record<string, string | number>) =>
  `:root{${Object.entries(values)
    .map(([name, value]) => `--${name}:${typeof value === 'number' ? `${value}px` : value}`)
    .join(';')}}`;

/** What the system draws over the app. */
function SystemLayer({ phone }: PhoneProps) {
  const { settings, system, sheet } = useSnapshot(phone);
  if (!system.powered) return <PoweredOff phone={phone} />;
  return (
    <>
      {settings.app !== 'open' && !system.sounding && <LockScreen phone={phone} />}
      {sheet && <SystemSheet phone={phone} sheet={sheet} />}
      {system.sounding && <RingingScreen phone={phone} ring={system.sounding.ring} />}
      <StatusBar phone={phone} />
    </>
  );
}

export function Simulator({ phone }: PhoneProps) {
  const { settings, system, sheet, appView } = useSnapshot(phone);
  const { wide, left, top, frame, insets } = useGeometry();
  const [panelOpen, setPanelOpen] = useState(false);
  const covered = settings.app !== 'open' || system.sounding !== null || sheet !== null;
  const variables = {
    ...colors,
    left,
    top,
    width: frame.width,
    height: frame.height,
    corner: wide ? 46 : 0,
    'status-bar': insets.top,
    'panel-left': left + PHONE.width + PANEL.gap,
    'panel-width': PANEL.width,
  };

  return (
    <>
      <style>{cssVariables(variables)}</style>
      {wide && <div className="screen bezel" />}
      <main
        className="screen app"
        inert={covered}
        aria-hidden={covered}
        lang={settings.language || undefined}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{appView}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {createPortal(
        <aside aria-label="Simulated phone">
          <div className="screen system">
            <SystemLayer phone={phone} />
          </div>
          {(wide || panelOpen) && <ControlPanel phone={phone} drawer={!wide} />}
          {wide ? (
            <div className="handle" />
          ) : (
            <button
              className="handle"
              aria-label="Phone controls"
              aria-expanded={panelOpen}
              onClick={() => setPanelOpen(!panelOpen)}
            >
              <span>{panelOpen ? 'Close' : 'Controls'}</span>
            </button>
          )}
        </aside>,
        document.body,
      )}
    </>
  );
}
