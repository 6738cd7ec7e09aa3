import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: 'Período grátis',
    daysLeft: { one: 'Resta %{count} dia', other: 'Restam %{count} dias' },
    trialEnded: 'Encerrado',
    endsSoon: {
      one: 'O período grátis termina em até %{count} dia',
      other: 'O período grátis termina em %{count} dias',
    },
    hasEnded: 'O período grátis acabou. Os alarmes ativados ainda tocam.',
    offer: 'Uma só compra, seu para sempre.',
    offerWithPrice: 'Pague %{price} uma vez, seu para sempre.',
    unlock: 'Desbloquear',
    purchase: 'Compra',
    unlocked: 'Desbloqueado',
    unlockedBody: 'O Surerise é seu para sempre. Agradecemos a compra.',
    language: 'Idioma',
    followsSystem: 'Segue o sistema',
    support: 'Falar com o suporte',
    supportSubject: 'Suporte do Surerise',
    noMailTitle: 'Sem conta de e-mail neste telefone',
    noMailBody: 'Escreva para nós de onde preferir. Cada mensagem é lida por uma pessoa.',
    privacy: 'Privacidade',
    licences: 'Licenças',
    licencesBody: 'O Surerise é feito com estes programas de código aberto.',
  },
  paywall: {
    title: 'Fique com o Surerise',
    create:
      'O período grátis terminou, por isso um novo alarme exige a compra. Os que já estão ativados continuam a tocar.',
    switchOn:
      'O período grátis terminou, por isso este alarme não foi ativado. Os que já estão ativados continuam a tocar.',
    onceTitle: 'Pague uma só vez',
    onceBody: 'Sem assinatura, nem agora nem depois',
    allTitle: 'Todos os alarmes e confirmações',
    allBody: 'Com reforços e o seu Histórico',
    privateTitle: 'Tudo fica no seu telefone',
    privateBody: 'Sem conta, anúncios ou rastreamento',
    unlockFor: 'Desbloquear por %{price}',
    waiting: 'Aguardando a loja…',
    error: 'A compra não foi concluída. Nada foi cobrado.',
    checkAgain: 'Verificar de novo',
    restore: 'Restaurar compra',
  },
  ownership: {
    owned: 'A sua compra foi restaurada.',
    pending:
      'A compra aguarda aprovação. O Surerise será desbloqueado assim que ela for concluída.',
    unconfirmed:
      'Não foi possível confirmar a compra. O Surerise verifica de novo sempre que é aberto.',
    notOwned: 'Esta conta da loja não tem nenhuma compra do Surerise.',
    unreachable: 'A loja não respondeu. Verifique o acesso à internet e tente de novo.',
  },
};
