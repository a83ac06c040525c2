/** The part of React Native's FileReader that the app uses. Node has none. */
export class FakeFileReader {
  result?: string;
  onload?: () => void;

  async readAsDataURL(blob: Blob) {
    const bytes = Buffer.from(await blob.arrayBuffer());
    this.result = `data:${blob.type};base64,${bytes.toString('base64')}`;
    this.onload?.();
  }
}
