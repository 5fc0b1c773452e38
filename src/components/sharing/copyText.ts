import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toast';

/** Copies `text` to the clipboard and confirms that with `toastMessage`. */
export async function copyText(text: string, toastMessage: string): Promise<void> {
  await setStringAsync(text);
  showToast(toastMessage);
}
