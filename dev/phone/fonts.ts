/** On the web an asset is its address. */
const FONTS: Record<string, string> = {
  Nunito_400Regular: require('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  Nunito_600SemiBold: require('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
  Nunito_800ExtraBold: require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  Feather: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
};

/** Stands in for the fonts that a phone build embeds. */
export function installFonts() {
  for (const [family, address] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url("${address}")`);
    document.fonts.add(face);
    void face.load();
  }
}
