import type { PrivacyPolicy } from './policy';

export const zhHant: PrivacyPolicy = {
  languageName: '繁體中文',
  title: 'Surerise 隱私權政策',
  summary: 'Surerise 不收集任何資料，沒有帳號、伺服器、廣告、分析或追蹤。',
  sections: [
    {
      heading: '只留在手機上的資料',
      body: '你的鬧鐘、起床紀錄，以及試用或購買狀態。這些資料不會納入雲端備份，我們也看不到。',
    },
    {
      heading: '位置',
      body: '只有在你開啟「使用一次定位」時，Surerise 才會讀取一次大致位置，取整到約一公里，用來計算日出時間。位置絕不會離開手機，關閉開關就會清除。',
    },
    { heading: '動作', body: '動作感測器只用來在起床確認時計算搖動次數，讀數不會儲存。' },
    {
      heading: '日誌',
      body: 'Surerise 會在手機上保留最近 200 筆響鈴、停止和錯誤的日誌，不含鬧鐘名稱或地點。日誌只會隨寄給客服的郵件離開手機，寄出前你可以先查看和修改。',
    },
    {
      heading: '你分享的內容',
      body: '一週紀錄的圖片在手機上產生，只會傳到你選擇的地方。如果你寫信給客服，我們會收到你的信箱地址和信件內容，並且只用來協助你。你可以要求我們刪除。',
    },
    {
      heading: '購買',
      body: '購買和評分邀請由手機的應用程式商店依其隱私權政策處理。Surerise 只會知道你是否已解鎖，不會看到付款資料。',
    },
    {
      heading: '刪除資料',
      body: '刪除 App 就會一併刪除資料。在 iPhone 上，試用開始日期會留在鑰匙圈中。',
    },
  ],
  contact: { heading: '有疑問嗎', body: '歡迎來信，每封信都有專人閱讀。' },
  published: '本政策也公布於',
  updated: '最後更新：2027 年 1 月',
};
