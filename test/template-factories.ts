import { randomUUID } from 'node:crypto';

import type { TemplateResponse } from '@/lib/api/generated';

export function buildTemplate(overrides: Partial<TemplateResponse> = {}): TemplateResponse {
  return {
    id: randomUUID(),
    waBusinessAccountId: '1001',
    name: 'visit_proposal',
    language: 'en',
    category: 'utility',
    providerStatus: 'approved',
    rejectionReason: null,
    headerMediaKind: null,
    header: '',
    body: 'Hello {{customer_name}}, can we come on {{date}} instead?',
    footer: '',
    buttons: [],
    variables: ['customer_name', 'date'],
    examples: {},
    contactNameVariable: 'customer_name',
    isSendable: true,
    requiresInput: true,
    ...overrides,
  };
}
