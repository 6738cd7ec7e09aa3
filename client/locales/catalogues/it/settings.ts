import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: 'Prova gratuita',
    daysLeft: { one: 'Ancora %{count} giorno', other: 'Ancora %{count} giorni' },
    trialEnded: 'Prova finita',
    pitch: 'Un solo acquisto, per sempre. Nessun abbonamento.',
    unlock: 'Sblocca',
    purchase: 'Acquisto',
    unlocked: 'App sbloccata',
    unlockedBody: 'Puoi usare Surerise per sempre. Grazie.',
    app: 'App',
    language: 'Lingua',
    followsSystem: 'Come il sistema',
    support: 'Contatta l’assistenza',
    supportSubject: 'Assistenza Surerise',
    noMailTitle: 'Nessun account email sul telefono',
    noMailBody: 'Scrivici da dove preferisci. Ogni messaggio viene letto da una persona.',
    promise: 'Senza account, pubblicità né tracciamento.',
  },
  paywall: {
    title: 'Continua con Surerise',
    blocked:
      'La prova gratuita è finita, quindi questa sveglia non è impostata. Quelle già attive continuano a suonare.',
    onceTitle: 'Paghi una volta sola',
    onceBody: 'Nessun abbonamento, mai',
    allTitle: 'Ogni sveglia, ogni verifica',
    allBody: 'Con le riserve e il tuo Diario',
    privateTitle: 'Tutto resta sul telefono',
    privateBody: 'Senza account, pubblicità né tracciamento',
    unlockFor: 'Sblocca a %{price}',
    waiting: 'In attesa dello store…',
    error: 'Acquisto non completato. Non ti è stato addebitato nulla.',
    restore: 'Ripristina acquisto',
  },
  ownership: {
    owned: 'Il tuo acquisto è stato ripristinato.',
    pending:
      'L’acquisto è in attesa di approvazione. Surerise si sbloccherà appena sarà completato.',
    notOwned: 'Su questo account dello store non risulta l’acquisto di Surerise.',
    unreachable: 'Impossibile raggiungere lo store. Controlla la connessione e riprova.',
  },
};
