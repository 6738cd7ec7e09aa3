import type { Translated } from '../../catalogue';
import type { settings as source } from '../en/settings';

export const settings: Translated<typeof source> = {
  settings: {
    trial: 'Пробный период',
    daysLeft: {
      one: 'Ещё %{count} день',
      few: 'Ещё %{count} дня',
      many: 'Ещё %{count} дней',
      other: 'Ещё %{count} дня',
    },
    trialEnded: 'Закончился',
    endsSoon: {
      one: 'Пробный период: ещё %{count} день',
      few: 'Пробный период: ещё %{count} дня',
      many: 'Пробный период: ещё %{count} дней',
      other: 'Пробный период: ещё %{count} дня',
    },
    hasEnded: 'Пробный период истёк. Включённые будильники звонят.',
    offer: 'Одна покупка — и навсегда.',
    offerWithPrice: 'Один платёж %{price} — и навсегда.',
    unlock: 'Купить',
    purchase: 'Покупка',
    unlocked: 'Полная версия',
    unlockedBody: 'Surerise с вами навсегда. Спасибо.',
    language: 'Язык',
    followsSystem: 'Как в системе',
    support: 'Написать в поддержку',
    supportSubject: 'Поддержка Surerise',
    noMailTitle: 'На телефоне не настроена почта',
    noMailBody: 'Напишите нам с любого устройства. Каждое письмо читает человек.',
    privacy: 'Приватность',
    licences: 'Лицензии',
    licencesBody: 'Surerise создан с помощью этих программ с открытым кодом.',
  },
  paywall: {
    title: 'Surerise навсегда',
    create:
      'Пробный период закончился, поэтому для нового будильника нужна покупка. Уже включённые будильники продолжат звонить.',
    switchOn:
      'Пробный период закончился, поэтому этот будильник не поставлен. Уже включённые будильники продолжат звонить.',
    onceTitle: 'Один платёж',
    onceBody: 'И никаких подписок',
    allTitle: 'Все будильники и проверки',
    allBody: 'С резервными сигналами и Журналом',
    privateTitle: 'Всё остаётся на телефоне',
    privateBody: 'Без аккаунта, рекламы и отслеживания',
    unlockFor: 'Купить за %{price}',
    waiting: 'Ждём ответа магазина…',
    error: 'Покупка не завершена. Деньги не списаны.',
    checkAgain: 'Проверить ещё раз',
    restore: 'Восстановить покупку',
  },
  ownership: {
    owned: 'Покупка восстановлена.',
    pending: 'Покупка ожидает одобрения. Как только она пройдёт, откроется полная версия Surerise.',
    unconfirmed: 'Не удалось подтвердить покупку. Surerise проверяет её при каждом открытии.',
    notOwned: 'В этом аккаунте магазина нет покупки Surerise.',
    unreachable: 'Не удалось связаться с магазином. Проверьте подключение и повторите попытку.',
  },
};
