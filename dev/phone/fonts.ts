import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';

const FONTS = { Nunito_400Regular, Nunito_600SemiBold, Nunito_800ExtraBold };

/** Stands in for the fonts that a phone build embeds. */
export function installFonts() {
  for (const [family, file] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
    document.fonts.add(face);
    void face.load();
  }
}
