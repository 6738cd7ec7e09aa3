/** The pages from which the store pictures are taken. Sizes follow the width, to fit any format. */
import { readFileSync } from 'node:fs';

import { colors, tint } from '@/constants/theme';

const dataUrl = (type: string, bytes: Buffer) => `data:${type};base64,${bytes.toString('base64')}`;

const FONT = 'node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';

const pageOf = (locale: string, style: string, body: string) => `<!doctype html>
<html lang="${locale}"><meta charset="utf-8"><style>
@font-face { font-family: Nunito; font-weight: 800; src: url(${dataUrl('font/ttf', readFileSync(FONT))}) }
body {
  display: flex; align-items: center; justify-content: center; height: 100vh; margin: 0;
  font: 800 7.5vw/1.15 Nunito, sans-serif; color: ${colors.text};
  background: radial-gradient(circle at 50% 15%, ${tint('orange', 0.35)}, transparent 70%) ${colors.page};
}
p { margin: 0; text-wrap: balance; word-break: keep-all }
${style}
</style>${body}`;

/** A screen of the app under its caption. */
export const captionedScreen = (locale: string, caption: string, screen: Buffer) =>
  pageOf(
    locale,
    `body { flex-direction: column }
     p { display: flex; align-items: center; height: 15vh; padding: 0 7vw; text-align: center }
     img { height: 80vh; margin-bottom: 2vh; border: 2px solid ${colors.edge}; border-radius: 4vh }`,
    `<p>${caption}</p><img src="${dataUrl('image/png', screen)}">`,
  );

/** The banner at the top of a Google Play listing. */
export const featureGraphic = (locale: string, subtitle: string) =>
  pageOf(
    locale,
    `body { gap: 5vw }
     img { width: 24vw; border-radius: 5.5vw }
     small { display: block; margin-top: 1vw; font-size: 3.4vw; color: ${colors.orange} }`,
    `<img src="${dataUrl('image/png', readFileSync('assets/images/icon.png'))}">
     <p>Surerise<small>${subtitle}</small></p>`,
  );
