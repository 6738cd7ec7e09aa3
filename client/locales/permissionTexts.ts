import type { Language } from '@/domain/preferences';

type PermissionTexts = Record<
  | 'NSAlarmKitUsageDescription'
  | 'NSLocationWhenInUseUsageDescription'
  | 'NSMotionUsageDescription'
  | 'NSPhotoLibraryAddUsageDescription',
  string
>;

/**
 * The reasons that iOS shows in its permission prompts. The app config writes them into
 * `InfoPlist.strings` unescaped, so they may hold no straight double quote.
 */
export const permissionTexts: Record<Language, PermissionTexts> = {
  en: {
    NSAlarmKitUsageDescription:
      'Surerise hands your alarms and their backups to the phone, so they ring in Silent mode and with the app closed.',
    NSLocationWhenInUseUsageDescription:
      'Your approximate location is read once to work out sunrise. It stays on this phone.',
    NSMotionUsageDescription: 'Motion is used to count your shakes during a Wake-Up Check.',
    NSPhotoLibraryAddUsageDescription:
      'Surerise adds the image of your week to your photos when you choose to save it.',
  },
  'zh-Hant': {
    NSAlarmKitUsageDescription:
      'Surerise 會將鬧鐘和備用響鈴交給系統，即使開啟靜音模式或關閉 App 也會響起。',
    NSLocationWhenInUseUsageDescription:
      '只會讀取一次你的大致位置來計算日出時間。位置只會留在這支手機上。',
    NSMotionUsageDescription: '動作資料用於在起床確認時計算搖動次數。',
    NSPhotoLibraryAddUsageDescription: '當你選擇儲存時，Surerise 會將一週紀錄的圖片加入你的照片。',
  },
  ko: {
    NSAlarmKitUsageDescription:
      'Surerise는 알람과 예비 벨을 시스템에 예약해 무음 모드이거나 앱이 닫혀 있어도 울리게 합니다.',
    NSLocationWhenInUseUsageDescription:
      '일출 시각을 계산하기 위해 대략적인 위치를 한 번만 확인합니다. 위치는 이 휴대폰에만 저장됩니다.',
    NSMotionUsageDescription: '기상 확인 중 흔든 횟수를 세는 데 동작 데이터를 사용합니다.',
    NSPhotoLibraryAddUsageDescription:
      '저장을 선택하면 Surerise가 주간 기록 이미지를 사진에 추가합니다.',
  },
  it: {
    NSAlarmKitUsageDescription:
      'Surerise affida al telefono le sveglie e gli squilli di riserva, così suonano anche in modalità silenziosa e con l’app chiusa.',
    NSLocationWhenInUseUsageDescription:
      'La tua posizione approssimativa viene letta una sola volta per calcolare l’alba. Resta su questo telefono.',
    NSMotionUsageDescription:
      'Il movimento serve a contare quante volte scuoti il telefono durante la Verifica del risveglio.',
    NSPhotoLibraryAddUsageDescription:
      'Surerise aggiunge alle tue foto l’immagine della settimana quando scegli di salvarla.',
  },
  pt: {
    NSAlarmKitUsageDescription:
      'O Surerise agenda seus alarmes e os toques de reforço no sistema, para que toquem mesmo no modo silencioso e com o app fechado.',
    NSLocationWhenInUseUsageDescription:
      'Sua localização aproximada é lida uma única vez para calcular o nascer do sol. Ela fica apenas neste telefone.',
    NSMotionUsageDescription:
      'O movimento é usado para contar quantas vezes você agita o telefone na Confirmação ao acordar.',
    NSPhotoLibraryAddUsageDescription:
      'O Surerise adiciona a imagem da semana às suas fotos quando você escolhe salvá-la.',
  },
  ru: {
    NSAlarmKitUsageDescription:
      'Surerise передаёт будильники и резервные сигналы системе, чтобы они звонили даже в бесшумном режиме и при закрытом приложении.',
    NSLocationWhenInUseUsageDescription:
      'Примерная геопозиция определяется один раз, чтобы рассчитать время восхода. Она остаётся на этом телефоне.',
    NSMotionUsageDescription:
      'Данные о движении нужны, чтобы считать встряхивания во время проверки пробуждения.',
    NSPhotoLibraryAddUsageDescription:
      'Surerise добавляет изображение недели в ваши фото, когда вы решаете его сохранить.',
  },
};
