import axios from 'axios';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRenderer, DocumentViewProps } from '@/lib/device/document-renderer';
import { getServices } from '@/lib/device/services';

const A4_WIDTH_IN_PIXELS = 794;

function DocumentView({ html, title }: DocumentViewProps) {
  const [{ width, height }, setSize] = useState({ width: A4_WIDTH_IN_PIXELS, height: 0 });
  const scale = width / A4_WIDTH_IN_PIXELS || 1;

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.viewport}>
      <iframe
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin"
        width={A4_WIDTH_IN_PIXELS}
        height={height / scale}
        style={{ border: 0, position: 'absolute', scale, transformOrigin: 'top left' }}
      />
    </View>
  );
}

/** Shows a document in an iframe, and has the simulator print it with Chromium. */
export const fakeDocumentRenderer: DocumentRenderer = {
  DocumentView,

  async printToPdf(html) {
    const simulatorPort = Number(new URL(getServices().apiUrl).port) + 1;
    const url = `http://127.0.0.1:${simulatorPort}/printer/pdf`;
    const { data } = await axios.post<Blob>(url, { html }, { responseType: 'blob' });
    return URL.createObjectURL(data);
  },
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
