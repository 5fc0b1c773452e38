import { Image } from 'expo-image';

export function clearImageCache(): void {
  void Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
