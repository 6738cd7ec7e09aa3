import type { Translated } from '../../catalogue';
import type { reliability as source } from '../en/reliability';

export const reliability: Translated<typeof source> = {
  trouble: {
    booking: 'O telefone não agendou todos os toques.',
    app: 'O Surerise encontrou um erro. Os toques já agendados ainda soam.',
    cancel: 'Não foi possível cancelar um toque, e ele ainda pode soar.',
    system: 'O serviço de alarmes do telefone não respondeu como esperado.',
    unsaved: 'Não foi possível salvar as últimas alterações. Libere espaço no telefone.',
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
    allBooked: 'Tudo agendado',
    missingCount: '%{n} em falta',
    wrongCount: '%{n} para corrigir',
    summary: {
      one: '%{booked} de %{count} toque agendado',
      other: '%{booked} de %{count} toques agendados',
    },
    none: 'Nenhum toque agendado',
    permissionOn: 'Permissão ativada.',
    permissionOff: 'Permissão desativada.',
    reschedule: 'Reagendar tudo',
    testBooked:
      'Um toque de teste soa em 10 segundos. Bloqueie o telefone para ouvir como seria à noite.',
    testFailed: 'O telefone não agendou o toque de teste.',
    repaired: {
      one: '%{count} toque não estava no sistema e foi reagendado.',
      other: '%{count} toques não estavam no sistema e foram reagendados.',
    },
    foundAt: 'Falha encontrada: %{when}.',
    unfitted: {
      one: '%{count} toque excedeu o limite do telefone. Está previsto para %{when}.',
      other:
        '%{count} toques excederam o limite do telefone. O primeiro está previsto para %{when}.',
    },
    unfittedHint: 'Eles são agendados à medida que os anteriores abrem vaga.',
    status: {
      noRoom: 'Ainda sem vaga',
      booked: 'Agendado',
      missing: 'Fora do sistema',
      wrongTime: 'Hora certa: %{time}',
      wrongSound: 'Com o som antigo',
      unknown: 'Não previsto',
    },
    emptyTitle: 'Nada para tocar',
    emptyBody: 'Ative um alarme para ver aqui todos os toques agendados no telefone.',
    warning: {
      notifications:
        'As notificações estão desativadas, por isso os toques e a contagem regressiva podem não aparecer.',
      fullScreen:
        'As notificações em tela cheia estão desativadas, por isso a tela não acende com o toque.',
      doNotDisturb: 'O modo Não Perturbe está silenciando os alarmes.',
      battery: 'O uso da bateria está restrito, o que pode atrasar os toques.',
      liveActivities:
        'As Atividades ao Vivo estão desativadas, por isso a contagem regressiva não aparece com o telefone bloqueado.',
    },
    cannotSee: {
      android:
        'Depois de usar “Forçar parada” nas configurações do sistema, nada toca até você abrir o Surerise de novo. Fechar o app na lista de recentes não afeta os alarmes.',
      ios: 'O Surerise não tem acesso ao volume do toque, por isso mantenha-o alto. Os alarmes não tocam se o app estiver oculto ou bloqueado com Face ID.',
    },
  },
};
