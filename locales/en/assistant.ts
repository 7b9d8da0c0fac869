import type { AssistantAction, UnsureReason } from '@/lib/api/generated';

export const assistant = {
  source: 'Source:',
  sourceFailed: 'Couldn’t open the source',
  openSource: 'Open',
  draftQuote: 'Draft with AI',
  draftQuoteHint: 'From this conversation and your prices',
  drafting: 'Drafting…',
  notConfigured: 'The AI isn’t switched on',
  preview: {
    title: 'Try a question',
    detail: 'Only you see this',
    placeholder: 'Ask as a customer would',
    ask: 'Ask',
    failed: 'Couldn’t ask the AI',
  },
  actions: {
    answer: 'It would send this answer.',
    offer_callback: 'It would offer these callback times.',
    book_callback: 'It would book this callback.',
    draft_quote: 'It would also draft a quote for you to check.',
    request_person: 'It would send nothing, and notify the team that a colleague is wanted.',
    emergency: 'It would send nothing, and alert the team to an emergency.',
    ignore: 'It would see no need to reply.',
    unsure: 'It would send nothing, and leave the team a note.',
  } satisfies Record<AssistantAction, string>,
  reasons: {
    no_answer: 'Your sources don’t answer this.',
    no_source: 'Its answer wasn’t based on any of your sources.',
    unsupported_amount: 'Its answer had an amount that isn’t in your sources.',
    invalid_output: 'The AI model gave an answer that couldn’t be used.',
    model_unavailable: 'The AI model couldn’t be reached.',
    quotes_disabled: 'This asks for a quote, and AI quotes are switched off.',
    no_free_slot: 'There is no free time for a callback.',
    reply_limit_reached: 'It has reached its limit for this hour.',
  } satisfies Record<UnsureReason, string>,
};
