import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/files';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const EXPORT_DIRECTORY = 'Exports';
/** expo-print and expo-document-picker write to these. */
const LIBRARY_DIRECTORIES = ['Print', 'DocumentPicker'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** A file is deleted at the next export, because the receiving app can read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create();
  return new File(directory, fileName);
}

export const deviceFiles: Files = {
  async shareText({ fileName, text, format }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
  async sharePdf({ fileName, html, page: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android applies the system text size to the document.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, FILE_TYPES.pdf);
  },
  async pickFile() {
    deleteCacheDirectory('DocumentPicker');
    // Providers give CSV files many MIME types, so the content decides what a file is.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async clearTemporaryFiles() {
    [EXPORT_DIRECTORY, ...LIBRARY_DIRECTORIES].forEach(deleteCacheDirectory);
  },
};
