import { chooseLanguage } from '@/locales/language';

describe('choosing the language', () => {
  it('takes the first in the list that the app speaks', () => {
    expect(chooseLanguage(['de-DE', 'ko-KR', 'en-US'])).toEqual({ language: 'ko', tag: 'ko-KR' });
    expect(chooseLanguage(['en-GB', 'ru-RU'])).toEqual({ language: 'en', tag: 'en-GB' });
  });

  it.each(['zh-TW', 'zh-HK', 'zh-MO', 'zh-Hant', 'zh-Hant-CN', 'zh_TW'])(
    'reads %s as Traditional Chinese',
    (tag) => {
      expect(chooseLanguage([tag, 'it-IT']).language).toBe('zh-Hant');
    },
  );

  it.each(['zh', 'zh-CN', 'zh-Hans', 'zh-Hans-HK'])(
    'passes from %s to the next language',
    (tag) => {
      expect(chooseLanguage([tag, 'it-IT'])).toEqual({ language: 'it', tag: 'it-IT' });
    },
  );

  it.each(['pt-BR', 'pt-PT'])('reads %s as Portuguese and keeps its region', (tag) => {
    expect(chooseLanguage([tag])).toEqual({ language: 'pt', tag });
  });

  it('does not take Konkani for Korean', () => {
    expect(chooseLanguage(['kok-IN']).language).toBe('en');
  });

  it('falls back to English when nothing matches', () => {
    expect(chooseLanguage(['de-DE', 'zh-CN'])).toEqual({ language: 'en', tag: 'en' });
    expect(chooseLanguage([])).toEqual({ language: 'en', tag: 'en' });
  });
});
