import { useEffect } from 'react';

import { Icon } from '@/components/Icon';
import { IntensityBars } from '@/components/IntensityBars';
import { Mark } from '@/components/Mark';
import { TONE_NAMES } from '@/domain/alarms/alarm';
import { soundName } from '@/domain/rings/ladder';
import type { Countdown, Ring } from '@/domain/rings/ring';
import { SECOND } from '@/domain/time';
import { en } from '@/locales/catalogues/en';
import { countdown } from '@/locales/timeFormats';

import { audioFor } from '../phone/tones';
import { type PhoneProps, usePhoneNow, useSnapshot, useSystemFormat } from './usePhone';

function useDigits(phone: PhoneProps['phone']) {
  return useSystemFormat(phone, 'time')(usePhoneNow(phone)).replace(/\s[AP]M/, '');
}

export function StatusBar({ phone }: PhoneProps) {
  const { bookings } = useSnapshot(phone).system;
  return (
    <div className="status-bar" aria-hidden>
      <span>{useDigits(phone)}</span>
      <span>
        {bookings.length > 0 && <Icon name="bell" size={13} color="text" />}
        <Icon name="battery" size={17} color="text" />
      </span>
    </div>
  );
}

function BigClock({ phone }: PhoneProps) {
  return (
    <div className="big-clock">
      <p>{useSystemFormat(phone, 'date')(usePhoneNow(phone))}</p>
      <strong>{useDigits(phone)}</strong>
    </div>
  );
}

/** Shows from its start to its deadline, and opens the app when pressed. */
function LiveCountdown({ phone, type, startedAt, deadline, texts }: PhoneProps & Countdown) {
  const now = usePhoneNow(phone, SECOND);
  const time = useSystemFormat(phone, 'time')(deadline);
  if (now >= deadline || (type === 'secondCheck' && now < startedAt)) return null;
  const isSnooze = type === 'snooze';
  return (
    <div role="timer">
      <button className="live-activity" onClick={() => phone.change({ app: 'open' })}>
        <Mark size={40} />
        <span>
          <b>{isSnooze ? texts.snoozed : texts.check}</b>
          {isSnooze ? `${texts.title} · ${time}` : texts.confirmBy.replace('{time}', time)}
        </span>
        <strong>{countdown(deadline - now)}</strong>
      </button>
    </div>
  );
}

export function PoweredOff({ phone }: PhoneProps) {
  return (
    <section className="cover off" aria-label="Switched off">
      <div className="cover-actions">
        <p>The phone is off. Time passes, and nothing rings.</p>
        <button className="system-button" onClick={phone.powerOn}>
          Hold the power button
        </button>
      </div>
    </section>
  );
}

export function LockScreen({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  return (
    <section className="cover" aria-label="Lock screen">
      <BigClock phone={phone} />
      {system.countdown && <LiveCountdown phone={phone} {...system.countdown} />}
      <div className="cover-actions">
        {settings.app === 'quit' && <p>Surerise is not running. The phone still rings.</p>}
        <button className="system-button" onClick={() => phone.change({ app: 'open' })}>
          Open Surerise
        </button>
      </div>
    </section>
  );
}

export function RingingScreen({ phone, ring }: PhoneProps & { ring: Ring }) {
  const sound = soundName(ring.toneId, ring.intensity);
  useEffect(() => {
    const audio = audioFor(sound);
    audio.loop = true;
    // A browser refuses sound until the page has been clicked once. The screen rings regardless.
    audio.play().catch(() => {});
    return () => audio.pause();
  }, [sound]);

  return (
    <section className="cover ringing" aria-label="Ringing">
      <BigClock phone={phone} />
      <h2>{ring.texts.title}</h2>
      <div className="sound">
        <IntensityBars intensity={ring.intensity} /> {en.tone[TONE_NAMES[ring.toneId]]} ·{' '}
        {en.intensity[ring.intensity]}
      </div>
      <div className="cover-actions">
        {ring.snoozesLeft !== 0 && (
          <button className="system-button" onClick={() => phone.answerRing('snooze')}>
            {ring.texts.snooze}
          </button>
        )}
        <button className="system-button stop" onClick={() => phone.answerRing('stop')}>
          {ring.texts.stop}
        </button>
        <button className="system-button plain" onClick={() => phone.answerRing('stop')}>
          Press a volume button
        </button>
      </div>
    </section>
  );
}
