import type { Sheet } from '../phone/simulatedPhone';
import { AppSettings } from './AppSettings';
import type { PhoneProps } from './usePhone';

const TITLES = {
  permission: 'Allow Surerise to set alarms?',
  settings: 'System settings',
  rating: 'Enjoying Surerise?',
  share: 'Share',
  mail: 'New message',
};

export function SystemSheet({ phone, sheet }: PhoneProps & { sheet: Sheet }) {
  const answer = (allowed: boolean) => () => {
    if (sheet.kind === 'permission') sheet.answer(allowed);
    phone.closeSheet();
  };
  return (
    <div className="scrim">
      <section className="sheet" role="dialog" aria-label={TITLES[sheet.kind]}>
        <h2>{TITLES[sheet.kind]}</h2>
        {sheet.kind === 'permission' && <p>They sound even when the phone is silenced.</p>}
        {sheet.kind === 'rating' && <p>On a phone, the store shows its own rating prompt here.</p>}
        {sheet.kind === 'settings' && (
          <div>
            <AppSettings phone={phone} />
          </div>
        )}
        {sheet.kind === 'mail' && (
          <pre tabIndex={0}>{`To: ${sheet.to}\nSubject: ${sheet.subject}\n${sheet.body}`}</pre>
        )}
        {sheet.kind === 'share' && (
          <>
            <img src={sheet.uri} alt={sheet.title} />
            <a className="system-button stop" href={sheet.uri} download="surerise-week.png">
              Save image
            </a>
          </>
        )}
        {sheet.kind === 'permission' && (
          <button className="system-button stop" onClick={answer(true)}>
            Allow
          </button>
        )}
        <button className="system-button" onClick={answer(false)}>
          {sheet.kind === 'permission' ? 'Deny' : 'Close'}
        </button>
      </section>
    </div>
  );
}
