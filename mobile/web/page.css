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
