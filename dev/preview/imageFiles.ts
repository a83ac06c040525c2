import type { ImageFile, ImageResult } from '../../src/services/types';

/** Opens the browser's file chooser, and returns the file in the form that a phone does. */
export function pickImageFile(): Promise<ImageResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => {
      const { name, type } = input.files![0];
      const reader = new FileReader();
      reader.onload = () =>
        resolve({
          outcome: 'picked',
          file: { uri: reader.result as string, name, type },
        });
      reader.readAsDataURL(input.files![0]);
    });
    input.addEventListener('cancel', () => resolve({ outcome: 'cancelled' }));
    input.click();
  });
}

/** Like React Native's FormData, it sends an ImageFile as the file at its uri, which here is a data URL. */
export class PhoneFormData extends FormData {
  append(fieldName: string, value: string | Blob | ImageFile) {
    if (typeof value === 'string' || value instanceof Blob) {
      super.append(fieldName, value);
      return;
    }
    const { uri, name, type } = value;
    const bytes = Uint8Array.from(atob(uri.split(',')[1]), character =>
      character.charCodeAt(0),
    );
    super.append(fieldName, new File([bytes], name, { type }));
  }
}
