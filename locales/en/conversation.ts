import type { DeliveryErrorCode } from '@/lib/api/generated';

export const conversation = {
  title: 'Conversation',
  loadFailed: 'Couldn’t load this conversation',
  olderMessages: 'Earlier messages',
  jumpToLatest: 'Jump to latest',
  empty: { title: 'No messages yet', message: 'Messages to and from this customer show up here.' },
  assign: 'Assign',
  assignTitle: 'Assign conversation',
  assignToMe: 'Assign to me',
  assignedTo: 'Assigned to {{name}}',
  unassigned: 'No one',
  close: 'Close',
  closeLabel: 'Close conversation',
  closed: 'Conversation closed',
  reopen: 'Reopen',
  reopenLabel: 'Reopen conversation',
  statuses: {
    queued: 'Queued',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Failed',
  },
  failures: {
    service_window_closed: 'Not delivered: the 24-hour window had closed.',
    delivery_unconfirmed:
      'WhatsApp didn’t confirm this message. The customer may already have it, so a retry could send it twice.',
    recipient_unreachable: 'Not delivered: this customer can’t be reached on WhatsApp.',
    recipient_opted_out: 'Not delivered: this customer has opted out of these messages.',
    number_unavailable:
      'Not delivered: your business number has a problem. Ask an admin to check it.',
    rate_limited: 'Not delivered: WhatsApp is limiting messages right now. Try again later.',
    provider_unavailable: 'Not delivered: WhatsApp was unavailable.',
    provider_rejected: 'Not delivered: WhatsApp refused this message.',
  } satisfies Record<DeliveryErrorCode, string>,
  discard: {
    title: 'Discard this message?',
    message: 'It hasn’t been sent, and its text will be lost.',
    confirm: 'Discard message',
  },
  unsupported: {
    title: 'Unsupported message',
    message: 'This can’t be shown here. Ask the customer to send it another way.',
  },
  composer: {
    label: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    counter: '{{length, number}} / {{maxLength, number}}',
    tooLong: 'Too long to send: {{length, number}} / {{maxLength, number}}',
  },
  window: {
    closed: '24-hour window closed',
    hoursLeft_one: '{{count}} hour left to reply',
    hoursLeft_other: '{{count}} hours left to reply',
    minutesLeft_one: '{{count}} minute left to reply',
    minutesLeft_other: '{{count}} minutes left to reply',
    templatesOnly: 'Only templates can be sent until {{name}} writes to you.',
    savedDraft: 'Your draft is saved: {{text}}',
  },
};
