/** Visits every screen and dialog of one area, in whichever language the browser has. */
import { chooseLanguage } from '@/locales/language';
import { createTranslate } from '@/locales/translate';

import { expect, type Phone } from './phone';
import { alarms } from './tours/alarms';
import { checks } from './tours/checks';
import { record } from './tours/record';
import { reliability } from './tours/reliability';

const TOURS = { alarms, checks, record, reliability };

export const AREAS = Object.keys(TOURS);

const LABEL = 'Wednesday swim with the masters squad WM';

export async function tour(
  phone: Phone,
  { area, locale, textSize }: { area: string; locale: string; textSize: string },
  visit: (name: string) => Promise<void>,
) {
  const { page, press, tab } = phone;
  const t = createTranslate(chooseLanguage([locale]).language);
  const stop = async (name: string, text: string) => {
    await expect(phone.text(text).first()).toBeVisible();
    await page.clock.runFor(700);
    await visit(name);
  };
  const open = async (scene: string) => {
    await phone.open(`${scene}&label=${LABEL}`);
    if (textSize !== '100%') await phone.set('Text size', textSize);
  };
  const inDialog = (name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  const editFirst = () => phone.button(new RegExp(LABEL)).first().click();

  await TOURS[area]({ phone, page, t, press, tab, stop, open, inDialog, editFirst });
}
