import type { Files, PickedFile } from '../../lib/services/files';

function createObjectUrl(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type }));
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Downloads text files, and opens the PDF's document in a tab, from which it can be printed. */
export const browserFiles: Files = {
  async shareText({ fileName, text }) {
    const link = document.createElement('a');
    link.href = createObjectUrl(text, 'application/octet-stream');
    link.download = fileName;
    link.click();
  },
  async sharePdf({ html }) {
    window.open(createObjectUrl(html, 'text/html'));
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  clearTemporaryFiles: async () => undefined,
};
