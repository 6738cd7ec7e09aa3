import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: '무료 체험',
    daysLeft: { other: '%{count}일 남음' },
    trialEnded: '체험 종료',
    endsSoon: { other: '무료 체험이 %{count}일 남았습니다' },
    hasEnded: '체험이 끝났습니다. 켜진 알람은 계속 울립니다.',
    offer: '한 번 구매로 계속 사용하세요.',
    offerWithPrice: '%{price} 한 번 결제로 계속 사용하세요.',
    unlock: '잠금 해제',
    purchase: '구매',
    unlocked: '잠금 해제됨',
    unlockedBody: '이제 Surerise를 기간 제한 없이 사용할 수 있습니다. 감사합니다.',
    language: '언어',
    followsSystem: '시스템 설정 사용',
    support: '문의하기',
    supportSubject: 'Surerise 문의',
    noMailTitle: '휴대폰에 메일 계정이 없습니다',
    noMailBody: '편한 곳에서 메일을 보내 주세요. 모든 메일은 담당자가 직접 읽습니다.',
    privacy: '개인정보 보호',
    licences: '라이선스',
    licencesBody: 'Surerise는 다음 오픈 소스 소프트웨어로 만들었습니다.',
  },
  paywall: {
    title: 'Surerise 계속 사용하기',
    create:
      '무료 체험이 끝나 새 알람을 만들려면 구매가 필요합니다. 이미 켜져 있는 알람은 계속 울립니다.',
    switchOn:
      '무료 체험이 끝나 이 알람은 설정되지 않았습니다. 이미 켜져 있는 알람은 계속 울립니다.',
    onceTitle: '결제는 한 번만',
    onceBody: '구독은 앞으로도 없습니다',
    allTitle: '모든 알람, 모든 기상 확인',
    allBody: '예비 벨과 기록까지 포함',
    privateTitle: '데이터는 휴대폰에만',
    privateBody: '계정, 광고, 추적 없음',
    unlockFor: '%{price}에 잠금 해제',
    waiting: '스토어 응답 대기 중…',
    error: '구매가 완료되지 않았습니다. 결제된 금액은 없습니다.',
    checkAgain: '다시 확인',
    restore: '구매 복원',
  },
  ownership: {
    owned: '구매가 복원되었습니다.',
    pending: '구매 승인을 기다리고 있습니다. 승인되면 바로 Surerise의 잠금이 해제됩니다.',
    unconfirmed: '구매를 확인하지 못했습니다. Surerise를 열 때마다 다시 확인합니다.',
    notOwned: '이 스토어 계정에는 Surerise 구매 내역이 없습니다.',
    unreachable: '스토어에 연결할 수 없습니다. 네트워크를 확인한 뒤 다시 시도하세요.',
  },
};
