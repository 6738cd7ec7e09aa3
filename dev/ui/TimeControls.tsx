import { type FormEvent, useState } from 'react';

import { dateAt, DAY, HOUR, instantAt, localTime, MINUTE, twoDigits } from '@/domain/time';

import { BROWSER_ZONE } from '../phone/preferences';
import { type PhoneProps, usePhoneNow, useSnapshot, useSystemFormat } from './usePhone';

const STEPS = { '+1 min': MINUTE, '+5 min': 5 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

/** Follows the phone's clock until it is edited. */
function ClockSetter({ phone }: PhoneProps) {
  const now = usePhoneNow(phone);
  const zone = useSnapshot(phone).settings.zone || BROWSER_ZONE;
  const [typed, setTyped] = useState<string | null>(null);
  const { hour, minute } = localTime(now, zone);
  const value = typed ?? `${dateAt(now, zone)}T${twoDigits(hour)}:${twoDigits(minute)}`;

  function submit(event: FormEvent) {
    event.preventDefault();
    const [date = '', hours, minutes] = value.split(/[T:]/);
    phone.setClock(instantAt(date, Number(hours), Number(minutes), zone));
    setTyped(null);
  }

  return (
    <form className="buttons set-clock" onSubmit={submit}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        required
        min="2000-01-01T00:00"
        max="2099-12-31T23:59"
        value={value}
        onChange={({ target }) => setTyped(target.value)}
      />
      <button>Set the clock</button>
    </form>
  );
}

export function TimeControls({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  const format = useSystemFormat(phone, 'both');
  const next = system.bookings.find(({ status }) => status === 'held')?.next;
  return (
    <section className="group lead" aria-label="Time">
      <p className="readout">
        <strong>{format(usePhoneNow(phone))}</strong>
        {next ? `The next ring is due ${format(next.fireAt)}` : 'The system holds no ring yet'}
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
        <button
          disabled={settings.app === 'open' || !system.powered}
          onClick={() => phone.change({ app: 'open' })}
        >
          Reopen
        </button>
        <button onClick={system.powered ? phone.powerOff : phone.powerOn}>
          {system.powered ? 'Power off' : 'Power on'}
        </button>
      </div>
      <ClockSetter phone={phone} />
    </section>
  );
}
