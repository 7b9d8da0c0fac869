import type { ComponentType } from 'react';

export type DocumentViewProps = { html: string; title: string };

/** Shows and prints a self-contained A4 HTML document. */
export interface DocumentRenderer {
  /** Fills its parent, and scales the page to that width. */
  DocumentView: ComponentType<DocumentViewProps>;
  /** Return the URI of a PDF file named `filename`. */
  printToPdf(html: string, filename: string): Promise<string>;
}
