import type { Translated } from '../../catalogue';
import type { reliability as source } from '../en/reliability';

export const reliability: Translated<typeof source> = {
  trouble: {
    booking: '일부 벨이 휴대폰에 예약되지 않았습니다.',
    app: 'Surerise에 오류가 발생했습니다. 이미 예약된 벨은 그대로 울립니다.',
    cancel: '취소하지 못한 벨이 있어 그대로 울릴 수 있습니다.',
    system: '휴대폰의 알람 서비스가 정상적으로 응답하지 않았습니다.',
    unsaved: '최근 변경한 내용을 저장하지 못했습니다. 휴대폰 저장 공간을 확보하세요.',
    damaged:
      '저장된 데이터 일부가 손상되었습니다. 사본은 휴대폰에 보관되며 나머지는 이상이 없습니다.',
    orphans: '읽을 수 없는 알람이 있습니다. 이 알람의 벨은 취소할 때까지 예약된 상태로 남습니다.',
    cancelOrphans: '해당 벨 취소',
    partUnreadable: '저장된 데이터 일부를 읽지 못했습니다. 해당 데이터는 그대로 두었습니다.',
    partNewer: '일부 데이터가 새 버전의 Surerise에서 저장되었습니다. 보려면 앱을 업데이트하세요.',
    unreadableTitle: '알람을 불러오지 못했습니다',
    unreadableBody:
      '바뀐 내용은 없으며 예약된 벨은 그대로 울립니다. 휴대폰 잠금을 해제하거나 휴대폰을 재시작한 뒤 다시 시도하세요.',
    newerTitle: 'Surerise 업데이트가 필요합니다',
    newerBody: '알람이 새 버전에서 저장되었습니다. 바뀐 내용은 없으며 예약된 벨은 그대로 울립니다.',
    crashTitle: '문제가 발생했습니다',
    crashBody: '알람에는 이상이 없으며 예약된 벨은 그대로 울립니다.',
  },
  reliability: {
    checkedNow: '방금 점검함',
    checkedAt: '%{time}에 점검함',
    notChecked: '점검 전',
    allBooked: '모두 예약됨',
    missingCount: '%{n}개 누락',
    wrongCount: '%{n}개 수정 필요',
    summary: { other: '벨 %{count}개 중 %{booked}개 예약됨' },
    none: '예약된 벨 없음',
    permissionOn: '권한이 켜져 있습니다.',
    permissionOff: '권한이 꺼져 있습니다.',
    reschedule: '모두 다시 예약',
    testBooked: '10초 후 테스트 벨이 울립니다. 잘 때와 같은 상태로 들으려면 휴대폰을 잠그세요.',
    testFailed: '테스트 벨이 휴대폰에 예약되지 않았습니다.',
    repaired: { other: '시스템에서 누락된 벨 %{count}개를 다시 예약했습니다.' },
    foundAt: '발견 시각: %{when}.',
    unfitted: {
      other:
        '휴대폰의 한도를 넘어 벨 %{count}개를 예약하지 못했습니다. 그중 첫 벨은 %{when} 예정입니다.',
    },
    unfittedHint: '앞선 벨이 울려 자리가 나면 예약됩니다.',
    status: {
      noRoom: '아직 자리 없음',
      booked: '예약됨',
      missing: '시스템에 없음',
      wrongTime: '원래 시각 %{time}',
      wrongSound: '이전 소리로 예약됨',
      unknown: '예정에 없음',
    },
    emptyTitle: '울릴 벨이 없습니다',
    emptyBody: '알람을 켜면 휴대폰에 예약된 벨이 모두 여기에 표시됩니다.',
    warning: {
      notifications: '알림이 꺼져 있어 벨과 카운트다운이 화면에 표시되지 않을 수 있습니다.',
      fullScreen: '전체 화면 알림이 꺼져 있어 벨이 울려도 화면이 켜지지 않습니다.',
      doNotDisturb: '방해 금지 모드로 인해 알람 소리가 나지 않습니다.',
      battery: '배터리 사용이 제한되어 있어 벨이 늦게 울릴 수 있습니다.',
      liveActivities: '실시간 현황이 꺼져 있어 잠금 화면에 카운트다운이 표시되지 않습니다.',
    },
    cannotSee: {
      android:
        '시스템 설정에서 강제 종료하면 Surerise를 다시 열 때까지 알람이 울리지 않습니다. 최근 앱 목록에서 밀어 닫는 것은 괜찮습니다.',
      ios: 'Surerise는 벨소리 음량을 알 수 없으니 충분히 높여 두세요. 앱을 가리거나 Face ID로 잠그면 알람이 울리지 않습니다.',
    },
  },
};
