import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { WebView } from 'react-native-webview';

import type { DocumentRenderer, DocumentViewProps } from './document-renderer';
import { downloadDirectory } from './phone-file-storage';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// Android takes the 18 mm margin from the document's @page rule, and iOS from this option.
const MARGINS_IN_POINTS = { top: 51, right: 51, bottom: 51, left: 51 };

function DocumentView({ html, title }: DocumentViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}

export const phoneDocumentRenderer: DocumentRenderer = {
  DocumentView,

  async printToPdf(html, filename) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_IN_POINTS,
      margins: MARGINS_IN_POINTS,
    });
    // The share sheet shows the file's own name, which expo-print generates at random.
    const namedFile = new File(downloadDirectory, filename);
    // Sign-out and contact erasure delete this directory.
    downloadDirectory.create({ idempotent: true });
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
