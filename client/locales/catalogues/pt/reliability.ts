import type { Translated } from '../../catalogue';
import type { reliability as source } from '../en/reliability';

export const reliability: Translated<typeof source> = {
  errors: {
    damaged: 'Alguns dados estavam danificados. Há uma cópia no telefone, e o resto está intacto.',
    orphans:
      'Não foi possível ler um alarme. Os toques dele continuam agendados até que você os cancele.',
    cancelOrphans: 'Cancelar os toques',
    partUnreadable: 'Não foi possível ler alguns dados. Eles não foram alterados.',
    partNewer:
      'Alguns dados são de uma versão mais recente do Surerise. Atualize o app para vê-los.',
    unreadableTitle: 'Não foi possível ler os alarmes',
    unreadableBody:
      'Nada foi alterado, e os toques agendados continuam ativos. Desbloqueie ou reinicie o telefone e tente de novo.',
    newerTitle: 'Atualize o Surerise',
    newerBody:
      'Os alarmes foram salvos por uma versão mais recente. Nada foi alterado, e os toques agendados continuam ativos.',
    crashTitle: 'Ocorreu um erro',
    crashBody: 'Os seus alarmes estão seguros, e os toques agendados continuam ativos.',
  },
  reliability: {
    checkedNow: 'Verificado agora',
    checkedAt: 'Verificado: %{time}',
    notChecked: 'Ainda não verificado',
    summary: {
      one: '%{booked} de %{count} toque agendado',
      other: '%{booked} de %{count} toques agendados',
    },
    none: 'Nenhum toque agendado',
    reschedule: 'Reagendar tudo',
    rescheduled: 'Pronto. Não falta nada.',
    showAlarms: 'Ver alarmes',
    testHint:
      'O teste é um ensaio do próximo alarme: o som e depois a confirmação, como treino. Não conta para o Histórico.',
    testBooked:
      'Um toque de teste soa em 10 segundos. Bloqueie o telefone e depois pare o toque para treinar a confirmação.',
    testFailed: 'O telefone não agendou o toque de teste.',
    repaired: {
      one: '%{count} toque não estava no sistema e foi reagendado.',
      other: '%{count} toques não estavam no sistema e foram reagendados.',
    },
    foundAt: 'Falha encontrada: %{when}.',
    status: {
      noRoom: 'Ainda sem vaga',
      booked: 'Agendado',
      missing: 'Não vai tocar',
      wrongTime: 'Hora certa: %{time}',
      wrongSound: 'Com o som antigo',
      unknown: 'Não previsto',
    },
    emptyTitle: 'Nada para tocar',
    emptyBody: 'Ative um alarme para ver aqui todos os toques agendados no telefone.',
  },
  verdict: {
    willRing: 'Vai tocar',
    checking: 'Agendando…',
    mayNotSound: 'Pode não tocar',
    wontRing: 'Não vai tocar',
    allClear: 'Os seus alarmes vão tocar',
    firstAffected: 'Primeiro toque afetado: %{when}.',
    stillRings: 'Ainda toca: %{when}',
    booked: {
      one: '%{count} toque agendado',
      other: '%{count} toques agendados',
    },
  },
  cause: {
    nothingOn: 'Nenhum alarme está ativado',
    missing: 'O telefone não agendou todos os toques',
    wrongTime: 'Um toque está agendado na hora errada',
    doNotDisturb: 'O Não Perturbe está silenciando os alarmes',
    battery: 'O uso da bateria está restrito',
    system: 'O serviço de alarmes não respondeu',
    app: 'O Surerise encontrou um erro',
    unsaved: 'Não foi possível salvar as últimas alterações',
    backup: 'Um reforço não está agendado',
    noRoom: 'O telefone não tem vaga para todos os toques',
    checking: 'Verificando o telefone',
    notSkipped: 'Um alarme pulado ou pausado ainda vai tocar',
    cancel: 'Não foi possível cancelar um toque',
    outdated: 'Um toque ainda tem os ajustes antigos',
    ringChannel: 'As notificações de alarme estão reduzidas',
    fullScreen: 'As notificações em tela cheia estão desativadas',
    notifications: 'As notificações estão desativadas',
    liveActivities: 'As Atividades ao Vivo estão desativadas',
  },
  advice: {
    permission: {
      android: 'O Surerise precisa das notificações e de “Alarmes e lembretes”.',
      ios: 'Permita que o Surerise defina alarmes.',
    },
    nothingOn: 'Adicione ou ative um alarme.',
    missing: 'Ele não toca enquanto não for agendado.',
    wrongTime: 'Ele fica na hora antiga até ser reagendado.',
    doNotDisturb: 'Permita os alarmes ou desative o modo.',
    battery: 'Isso pode atrasar os toques. Escolha “Sem restrições”.',
    system: 'O Surerise não sabe o que está agendado. Se continuar, reinicie o telefone.',
    app: 'Os toques já agendados ainda soam, mas os mais recentes podem faltar.',
    unsaved: 'Libere espaço no telefone.',
    backup: 'Se você voltar a dormir, pode não tocar de novo.',
    noRoom: {
      android:
        'Os toques em espera são agendados à medida que os anteriores tocam. Menos alarmes ou reforços abrem vaga já.',
      ios: 'Os toques em espera só são agendados quando você para ou adia um toque, ou abre o Surerise. Menos alarmes ou reforços abrem vaga já.',
    },
    checking: 'Leva só um instante.',
    notSkipped: 'O telefone não aplicou a alteração.',
    cancel: 'Ele ainda pode soar.',
    outdated: 'Ele vai tocar como antes da alteração.',
    ringChannel: 'O toque soa, mas sem a tela para pará-lo. Permita que elas apareçam na tela.',
    fullScreen: 'O toque soa, mas a tela não acende.',
    notifications: {
      android: 'A contagem regressiva e o aviso da segunda confirmação não aparecem.',
      ios: 'O aviso da segunda confirmação não aparece, por isso um reforço tocaria.',
    },
    liveActivities: 'A contagem regressiva não aparece com o telefone bloqueado.',
  },
  cannotSee: {
    title: 'O que o Surerise não vê',
    volume:
      'Mantenha alto o volume do toque. Os alarmes não tocam se o app estiver oculto ou bloqueado com Face ID.',
    forceStop:
      'Depois de usar “Forçar parada” nas configurações do sistema, nada toca até você abrir o Surerise de novo.',
    swiping: 'Fechar o app na lista de recentes não afeta os alarmes.',
    vendor:
      'Telefones desta marca podem ocultar a tela do toque ou perder alarmes quando o app é fechado nos recentes. Permita que o Surerise inicie sozinho e apareça na tela de bloqueio, e faça um teste.',
    standIns:
      'Toques agendados só para este fuso horário: %{n}. Depois de viajar, abra o Surerise para ajustá-los.',
  },
  unconfirmed: {
    and: '%{others} e %{last}',
    android: {
      rang: '%{label} tocou: %{times}. Sem confirmação.',
      rangOften: '%{label} tocou várias vezes: %{times}. Sem confirmação.',
      silent: '%{label} não tocou: %{reason}.',
    },
    ios: {
      rang: '%{label} estava agendado para %{times}. Sem confirmação.',
      rangOften: '%{label} tinha vários toques agendados: %{times}. Sem confirmação.',
      silent: '%{label} provavelmente não tocou: %{reason}.',
    },
    reason: {
      restart: 'o telefone estava desligado',
      clock: 'a hora ou o fuso horário mudou',
      lost: 'o telefone perdeu os toques',
      unknown: 'o telefone não informou o motivo',
    },
  },
  log: {
    title: 'O que aconteceu',
    hint: 'Toques, paradas e falhas recentes',
    kept: 'Fica só neste telefone. Ao falar com o suporte, você vê a lista no e-mail antes de enviar.',
    presumed:
      'O iPhone não informa os toques, por isso os que ficaram sem resposta são presumidos.',
    emptyTitle: 'Nada por enquanto',
    emptyBody: 'A partir do primeiro alarme, cada toque, parada e falha aparece aqui.',
    entry: {
      rang: 'O alarme tocou',
      due: 'Havia um toque previsto',
      mayHaveRung: 'O alarme pode ter tocado',
      stop: 'Parado',
      snooze: 'Adiado',
      lost: 'O telefone tinha perdido toques',
      clock: 'A hora ou o fuso horário mudou',
      restart: 'O telefone foi ligado',
      damage: 'Não foi possível ler um registro',
      confirmed: 'Confirmação concluída',
      honestExit: 'Você disse “Já estou de pé”',
      bookingRefused: 'O telefone não agendou um toque',
      cancelRefused: 'O telefone não cancelou um toque',
      error: 'O Surerise encontrou um erro',
    },
    times: {
      one: '%{count} vez',
      other: '%{count} vezes',
    },
  },
};
