import { Mark } from '@/components/Mark';
import { SHAKES_NEEDED } from '@/domain/checks/shake';

import { FIRM_G, WEAK_G } from '../phone/motion';
import { loadScene, SCENE_TITLES } from '../scenes';
import { AppSettings } from './AppSettings';
import { Group, Menu, Toggle } from './Controls';
import { TimeControls } from './TimeControls';
import { type PhoneProps, useSnapshot } from './usePhone';

const named = (values: string[]) => Object.fromEntries(values.map((value) => [value, value]));

const AS_BROWSER = { '': 'As this browser' };
const BUDGETS = { android: 450, ios: 60 };
const LANGUAGES = {
  'en-US': 'English',
  'zh-TW': '繁體中文',
  'ko-KR': '한국어',
  'it-IT': 'Italiano',
  'pt-BR': 'Português',
  'ru-RU': 'Русский',
};
const ZONES = named([
  'America/Los_Angeles',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Moscow',
  'Asia/Calcutta',
  'Asia/Taipei',
  'Asia/Seoul',
  'Pacific/Auckland',
  'Arctic/Longyearbyen',
  'UTC',
]);

function DemoControls({ phone }: PhoneProps) {
  const { bookings } = useSnapshot(phone).system;
  return (
    <section className="group lead" aria-label="Demos">
      <div className="buttons">
        <button
          className={bookings.length === 0 ? 'main' : ''}
          onClick={() => loadScene('ringing')}
        >
          See a morning now
        </button>
        <button onClick={() => loadScene('sample')}>Load a sample month</button>
      </div>
      <Menu<string>
        label="More demos"
        value=""
        options={{ '': 'Choose one…', ...SCENE_TITLES }}
        onChange={loadScene}
      />
      <p>A demo replaces what is on this phone.</p>
    </section>
  );
}

function PhoneControls({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  return (
    <Group title="Phone">
      <Menu
        label="Platform"
        value={settings.platform}
        options={{
          android: `Android (${BUDGETS.android} rings)`,
          ios: `iOS (${BUDGETS.ios} rings)`,
        }}
        onChange={(platform) => {
          phone.system.update({ capacity: BUDGETS[platform], warnings: [], vendorHint: false });
          phone.change({ platform });
        }}
      />
      {settings.platform === 'android' && (
        <Menu
          label="Make"
          value={system.vendorHint ? 'strict' : 'plain'}
          options={{ plain: 'Plain Android', strict: 'Xiaomi or similar' }}
          onChange={(make) => {
            phone.system.update({ vendorHint: make === 'strict' });
            phone.change();
          }}
        />
      )}
      <Menu<string>
        label="Time zone"
        value={settings.zone}
        options={{ ...AS_BROWSER, ...ZONES }}
        onChange={(zone) => phone.change({ zone })}
      />
      <Menu<string>
        label="System language"
        value={settings.language}
        options={{ ...AS_BROWSER, ...LANGUAGES }}
        onChange={(language) => phone.change({ language })}
      />
      <Menu
        label="Time format"
        value={settings.hourCycle}
        options={{ ...AS_BROWSER, 12: '12 hours', 24: '24 hours' }}
        onChange={(hourCycle) => phone.change({ hourCycle })}
      />
      <Menu<string>
        label="Text size"
        value={`${settings.textScale * 100}%`}
        options={named(['100%', '150%', '200%'])}
        onChange={(size) => phone.change({ textScale: parseInt(size) / 100 })}
      />
    </Group>
  );
}

function FaultControls({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  const fault = (label: string, name: 'failBooking' | 'failCancel') => (
    <Toggle
      label={label}
      on={system[name]}
      onChange={(on) => {
        phone.system.update({ [name]: on });
        phone.publish();
      }}
    />
  );
  return (
    <Group title="Faults">
      <div className="buttons">
        <button disabled={system.bookings.length === 0} onClick={() => phone.system.drop(Infinity)}>
          Drop a ring
        </button>
        <button disabled={system.bookings.length === 0} onClick={() => phone.system.drop()}>
          Drop all
        </button>
        <button disabled={!system.sounding} onClick={phone.system.silence}>
          Silence unreported
        </button>
      </div>
      <AppSettings phone={phone} />
      <Toggle
        label="Motion sensor"
        on={settings.hasSensor}
        onChange={(hasSensor) => phone.change({ hasSensor })}
      />
      <Toggle
        label="Mail account"
        on={settings.hasMailAccount}
        onChange={(hasMailAccount) => phone.change({ hasMailAccount })}
      />
      {fault('Refuse to book', 'failBooking')}
      {fault('Refuse to cancel', 'failCancel')}
      <Toggle
        label="Refuse to answer"
        on={settings.schedulerDown}
        onChange={(schedulerDown) => phone.change({ schedulerDown })}
      />
    </Group>
  );
}

function AnswerControls({ phone }: PhoneProps) {
  const { settings, appStore } = useSnapshot(phone);
  return (
    <Group title="Store and location">
      <Menu
        label="The store answers"
        value={appStore.answer}
        options={{
          success: 'Success',
          cancelled: 'Cancelled',
          pending: 'Pending',
          error: 'Error',
          errorButCharged: 'Error, yet charged',
          chargedThenOffline: 'Error, charged, then offline',
          offline: 'Offline',
        }}
        onChange={(answer) => {
          Object.assign(phone.appStore.state, { answer });
          phone.publish();
        }}
      />
      <Menu
        label="The account's purchase"
        value={appStore.ownership}
        options={{ notOwned: 'None, or refunded', pending: 'Awaiting approval', owned: 'Paid' }}
        onChange={(ownership) => {
          phone.appStore.settle(ownership);
          phone.publish();
        }}
      />
      <Menu
        label="Location answers"
        value={settings.locationAnswer}
        options={{ allowed: 'Allowed', refused: 'Refused', slow: 'Too slow' }}
        onChange={(locationAnswer) => phone.change({ locationAnswer })}
      />
    </Group>
  );
}

export function ControlPanel({ phone, drawer }: PhoneProps & { drawer: boolean }) {
  return (
    <section className={drawer ? 'panel drawer' : 'panel'} aria-label="Control panel">
      <header>
        <Mark size={48} />
        <div>
          <h2>Simulated phone</h2>
          <p>The real app on a pretend phone. Set an alarm, force-quit, then jump to its ring.</p>
        </div>
      </header>
      <DemoControls phone={phone} />
      <TimeControls phone={phone} />
      <Group title="Shake it">
        <div className="buttons">
          <button onClick={() => phone.shake(WEAK_G, 5)}>Weak shakes</button>
          <button onClick={() => phone.shake(FIRM_G, 1)}>Firm shake</button>
          <button onClick={() => phone.shake(FIRM_G, SHAKES_NEEDED)}>{SHAKES_NEEDED} firm</button>
        </div>
      </Group>
      <PhoneControls phone={phone} />
      <FaultControls phone={phone} />
      <AnswerControls phone={phone} />
    </section>
  );
}
