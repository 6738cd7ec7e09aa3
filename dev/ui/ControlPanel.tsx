import { Mark } from '@/components/Mark';
import { SHAKES_NEEDED } from '@/domain/checks/shake';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { FIRM_G, WEAK_G } from '../phone/motion';
import { SCENES } from '../scenes';
import { AppSettings } from './AppSettings';
import { Group, Menu, Toggle } from './Controls';
import { type PhoneProps, usePhoneNow, useSnapshot, useSystemFormat } from './usePhone';

const named = (values: string[]) => Object.fromEntries(values.map((value) => [value, value]));

const AS_BROWSER = { '': 'As this browser' };
const STEPS = { '+1 min': MINUTE, '+5 min': 5 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };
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

function TimeControls({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  const format = useSystemFormat(phone, 'both');
  const next = system.bookings.find(({ status }) => status === 'held')?.next;
  return (
    <section className="group lead" aria-label="Time">
      <p className="readout">
        <strong>{format(usePhoneNow(phone))}</strong>
        {next ? `The system rings next on ${format(next.fireAt)}` : 'The system holds no ring yet'}
      </p>
      <button className="main" disabled={!next} onClick={() => next && phone.skipTo(next.fireAt)}>
        Jump to the next ring
      </button>
      <div className="buttons">
        {Object.entries(STEPS).map(([name, ms]) => (
          <button key={name} onClick={() => phone.skipTo(phone.ports.clock.now() + ms)}>
            {name}
          </button>
        ))}
      </div>
      <div className="buttons">
        <button disabled={settings.app !== 'open'} onClick={() => phone.change({ app: 'locked' })}>
          Lock
        </button>
        <button disabled={settings.app === 'quit'} onClick={() => phone.change({ app: 'quit' })}>
          Force-quit
        </button>
        <button disabled={settings.app === 'open'} onClick={() => phone.change({ app: 'open' })}>
          Reopen
        </button>
      </div>
    </section>
  );
}

function PhoneControls({ phone }: PhoneProps) {
  const { settings } = useSnapshot(phone);
  return (
    <Group title="Phone">
      <Menu<string>
        label="Scene"
        value=""
        options={{ '': 'Load one…', ...named(Object.keys(SCENES)) }}
        onChange={(scene) => location.assign(`?scene=${scene}`)}
      />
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
        label="Clock"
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
      <Menu
        label="Ring limit"
        value={settings.platform}
        options={{ android: `Android, ${BUDGETS.android}`, ios: `iOS, ${BUDGETS.ios}` }}
        onChange={(platform) => {
          phone.system.update({ capacity: BUDGETS[platform] });
          phone.change({ platform });
        }}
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
