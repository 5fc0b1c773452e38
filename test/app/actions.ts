import { fireEvent, screen } from '@testing-library/react-native';
import { nativeState } from './nativeState';

/** A PNG of one pixel. */
export const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

/** Presses the last enabled match, which is the one in the topmost sheet or dialog. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets what the next photo or document picker returns. */
export function setPickedFiles(bytesByName: Record<string, Buffer>) {
  nativeState.pickedFiles = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    uri: `data:application/octet-stream;base64,${bytes.toString('base64')}`,
  }));
}
