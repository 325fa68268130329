import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// A4 in points. `margins` applies on iOS; Android reads the report's `@page` rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
};

const SHARE_OPTIONS_BY_EXTENSION = {
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
};

/** Resolves when the share sheet closes, whether or not the file was sent. */
function shareFile(file) {
  return shareAsync(file.uri, SHARE_OPTIONS_BY_EXTENSION[file.extension]);
}

export const fileService = {
  async shareText(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareFile(file);
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareFile(file);
  },

  /** Resolves to `{ size, readText }`, or to null if the user cancels. */
  async pickFile() {
    // A JSON filter greys out valid files that another app saved with a different MIME type.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readText: () => file.text() };
  },
};
