import { screen, userEvent } from '@testing-library/react-native';

import type { ConversationResponse, QuoteResponse, UserRole } from '@/lib/api/generated';
import { storeConversation } from '@/lib/inbox/inbox-store';
import { fakeServer } from '@/test/fake-server';
import { buildConversation } from '@/test/inbox-factories';
import { renderWithProviders } from '@/test/render-with-providers';
import { buildUser } from '@/test/session-factories';

import { QuoteEditorScreen } from './quote-editor-screen';
import { QuotePreviewScreen } from './quote-preview-screen';

const PARAMS = { conversationId: 'conversation-anna', quoteId: 'quote-1' };

function buildQuote(unitPrice: string | null = '100'): QuoteResponse {
  return {
    id: PARAMS.quoteId,
    conversationId: PARAMS.conversationId,
    number: '2027-001',
    status: 'draft',
    lines: [{ description: 'Labour', qty: '2', unitPrice, vatPct: '21' }],
    currency: 'EUR',
    total: '242.00',
    isAiDraft: true,
    attachmentId: null,
    pdfUrl: null,
    createdAt: new Date().toISOString(),
    sentAt: null,
  };
}

async function renderEditor(quote = buildQuote()) {
  fakeServer.setResponse('GET /quotes/:id', quote);
  await renderWithProviders(<QuoteEditorScreen route={{ params: PARAMS }} />);
  return screen.findByRole('button', { name: /Labour/ });
}

type PreviewOptions = Partial<ConversationResponse> & {
  role?: UserRole;
  hasCompanyDetails?: boolean;
};

async function renderPreview({
  role = 'agent',
  hasCompanyDetails = true,
  ...conversation
}: PreviewOptions) {
  fakeServer.setResponse('GET /quotes/:id/document', { quote: buildQuote(), hasCompanyDetails });
  fakeServer.setResponse('GET /templates', { items: [] });
  storeConversation(buildConversation({ ...conversation, id: PARAMS.conversationId }));
  return renderWithProviders(<QuotePreviewScreen route={{ params: PARAMS }} />, {
    user: buildUser({ role }),
  });
}

test('a quantity with a decimal comma updates the total', async () => {
  await userEvent.press(await renderEditor());

  await userEvent.paste(screen.getByLabelText('Qty'), '1,5');

  expect(await screen.findByText('€181.50')).toBeOnTheScreen();
});

test('a line without a price blocks the preview', async () => {
  await renderEditor(buildQuote(null));

  await userEvent.press(screen.getByRole('button', { name: 'Preview PDF' }));

  expect(await screen.findByText('Enter a unit price')).toBeOnTheScreen();
});

test('without company details an agent is told to ask an admin', async () => {
  await renderPreview({ hasCompanyDetails: false });

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send PDF on WhatsApp' })).toBeDisabled();
});

test('without company details an admin gets a link to them', async () => {
  const { onNavigate } = await renderPreview({ role: 'admin', hasCompanyDetails: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Add' }));

  expect(onNavigate).toHaveBeenCalledWith('CompanyEditor', {});
});

test('a closed window without a document template is explained', async () => {
  await renderPreview({ lastCustomerMessageAt: null });

  expect(await screen.findByText(/No approved template can carry a document/)).toBeOnTheScreen();
});
