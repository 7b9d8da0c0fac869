import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { SIMULATOR_URL } from './environment';

const PYTHON_PATH = path.join(__dirname, '../../backend/.venv/bin/python');
const EXTRACT_TEXT_SCRIPT = `
import io, sys, pypdf
for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages:
    print(page.extract_text())
`;

/** Return the text of a PDF that the simulator received. */
export async function readPdfText(mediaId: string | null | undefined): Promise<string> {
  const response = await fetch(`${SIMULATOR_URL}/control/media/${mediaId}`);
  const input = Buffer.from(await response.arrayBuffer());
  return execFileSync(PYTHON_PATH, ['-c', EXTRACT_TEXT_SCRIPT], { input, encoding: 'utf8' });
}
