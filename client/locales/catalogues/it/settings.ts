import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: 'Prova gratuita',
    daysLeft: { one: 'Ancora %{count} giorno', other: 'Ancora %{count} giorni' },
    trialEnded: 'Prova finita',
    endsSoon: {
      one: 'La prova finisce entro %{count} giorno',
      other: 'La prova finisce tra %{count} giorni',
    },
    hasEnded: 'La prova è finita. Le sveglie attive suonano ancora.',
    offer: 'Un solo acquisto, per sempre.',
    offerWithPrice: 'Paghi %{price} una volta, per sempre.',
    unlock: 'Sblocca',
    purchase: 'Acquisto',
    unlocked: 'App sbloccata',
    unlockedBody: 'Puoi usare Surerise per sempre. Grazie.',
    language: 'Lingua',
    followsSystem: 'Come il sistema',
    support: 'Contatta l’assistenza',
    supportSubject: 'Assistenza Surerise',
    noMailTitle: 'Nessun account email sul telefono',
    noMailBody: 'Scrivici da dove preferisci. Ogni messaggio viene letto da una persona.',
    privacy: 'Privacy',
    licences: 'Licenze',
    licencesBody: 'Surerise è realizzato con questo software open source.',
  },
  paywall: {
    title: 'Continua con Surerise',
    create:
      'La prova gratuita è finita, quindi per una nuova sveglia serve l’acquisto. Quelle già attive continuano a suonare.',
    switchOn:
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
    checkAgain: 'Controlla di nuovo',
    restore: 'Ripristina acquisto',
  },
  ownership: {
    owned: 'Il tuo acquisto è stato ripristinato.',
    pending:
      'L’acquisto è in attesa di approvazione. Surerise si sbloccherà appena sarà completato.',
    unconfirmed: 'Impossibile confermare l’acquisto. Surerise ricontrolla a ogni apertura.',
    notOwned: 'Su questo account dello store non risulta l’acquisto di Surerise.',
    unreachable: 'Impossibile raggiungere lo store. Controlla la connessione e riprova.',
  },
};
