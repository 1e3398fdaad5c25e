@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf');
}

@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf');
}

/* Left to choose a font for these scripts, a browser can pick one with only a word's first letter. */
@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf');
  unicode-range: U+B80-BFF, U+200C-200D;
}

@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+900-97F, U+200C-200D;
}

@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf');
  unicode-range: U+B80-BFF, U+200C-200D;
}

@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+900-97F, U+200C-200D;
}

@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf');
  unicode-range: U+B80-BFF, U+200C-200D;
}

@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+900-97F, U+200C-200D;
}

@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf');
  unicode-range: U+B80-BFF, U+200C-200D;
}

@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+900-97F, U+200C-200D;
}

/* html2canvas measures a box of its own here, and cannot wrap a long word if that box shrinks. */
body > * {
  flex: none;
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}
