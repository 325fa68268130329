import { getDocumentAsync } from 'expo-document-picker';

async function downloadText(fileName, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}

/** Stands in for the share sheet with a download. A report arrives as the HTML that a phone prints. */
export const browserFileService = {
  shareText: downloadText,
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html),

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    return canceled ? null : { size: assets[0].size, readText: () => assets[0].file.text() };
  },
};
