import { launchImageLibrary } from 'react-native-image-picker';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // iOS would otherwise hand over HEIC, which the server refuses.
  assetRepresentationMode: 'compatible',
};

export const pickPhoto = async () => {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(OPTIONS);
  if (didCancel) return null;
  if (errorCode) throw new Error(errorMessage ?? 'That photo could not be opened.');
  return { uri: assets[0].uri };
};
