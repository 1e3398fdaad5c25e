// A font is its bytes in base64 on a phone (babel.pdf.js), and its address in a browser.
import bengali from '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import kannada from '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf';
import malayalam from '@expo-google-fonts/noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf';
import tamil from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import telugu from '@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf';

/** Each script that has a font of its own, with the first and last code point of its block. */
export const SCRIPTS = [
  { name: 'devanagari', file: devanagari, block: ['0900', '097f'] },
  { name: 'bengali', file: bengali, block: ['0980', '09ff'] },
  { name: 'tamil', file: tamil, block: ['0b80', '0bff'] },
  { name: 'telugu', file: telugu, block: ['0c00', '0c7f'] },
  { name: 'kannada', file: kannada, block: ['0c80', '0cff'] },
  { name: 'malayalam', file: malayalam, block: ['0d00', '0d7f'] },
];
