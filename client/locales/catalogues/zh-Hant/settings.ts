import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: '免費試用',
    daysLeft: { other: '還剩 %{count} 天' },
    trialEnded: '試用期已結束',
    pitch: '一次購買，永久使用，不必訂閱。',
    unlock: '解鎖完整版',
    purchase: '購買項目',
    unlocked: '已解鎖',
    unlockedBody: '你可以永久使用 Surerise，謝謝支持。',
    app: '一般',
    language: '語言',
    followsSystem: '依系統設定',
    support: '聯絡客服',
    supportSubject: 'Surerise 客服',
    noMailTitle: '這支手機尚未設定郵件帳號',
    noMailBody: '你可以用任何信箱寫信給我們，每封信都有專人閱讀。',
    promise: '免帳號、無廣告、不追蹤。',
  },
  paywall: {
    title: '繼續使用 Surerise',
    blocked: '試用期已結束，因此這個鬧鐘並未設定。已開啟的鬧鐘仍會照常響鈴。',
    onceTitle: '只需付費一次',
    onceBody: '永遠不必訂閱',
    allTitle: '所有鬧鐘與確認方式',
    allBody: '包含備用響鈴和起床紀錄',
    privateTitle: '資料只留在手機上',
    privateBody: '免帳號、無廣告、不追蹤',
    unlockFor: '以 %{price} 解鎖',
    waiting: '正在等待商店回應…',
    error: '購買未完成，沒有收取任何費用。',
    restore: '回復購買項目',
  },
  ownership: {
    owned: '已回復你的購買項目。',
    pending: '這筆購買正在等待核准，通過後 Surerise 就會立即解鎖。',
    notOwned: '這個商店帳號沒有購買過 Surerise。',
    unreachable: '無法連上商店，請檢查網路連線後再試一次。',
  },
};
