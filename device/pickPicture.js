import { launchImageLibraryAsync } from 'expo-image-picker';

/** The URI of a copy of the chosen picture, or null. The system's picker needs no permission. */
export const pickPicture = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
};
