import { createButton, createElement } from '../dom.js';

const FILE_KINDS = [
  { label: 'Photo', path: 'media/image', accept: 'image/jpeg,image/png', hasCaption: true },
  { label: 'Video', path: 'media/video', accept: 'video/mp4', hasCaption: true },
  { label: 'Document', path: 'media/document', accept: '', hasCaption: true },
  { label: 'Sticker', path: 'media/sticker', accept: 'image/webp' },
  { label: 'Voice note from file', path: 'voice-notes', accept: 'audio/*' },
];

const SAMPLE_MESSAGES = {
  Location: {
    type: 'location',
    content: {
      latitude: 51.3704,
      longitude: 6.1724,
      name: 'Home',
      address: 'Ketelstraat 4, Venlo',
    },
  },
  Contact: {
    type: 'contacts',
    content: [
      {
        name: { formatted_name: 'Els Hermans', first_name: 'Els', last_name: 'Hermans' },
        phones: [{ phone: '+31 6 5550 2299', wa_id: '31655502299', type: 'CELL' }],
      },
    ],
  },
  Poll: { type: 'unsupported', content: { type: 'poll_creation' } },
};

function createFileButton({ label, accept, ...kind }, sendFile) {
  return createButton(label, () => {
    const onchange = (event) => sendFile(event.target.files[0], kind);
    createElement('input', { type: 'file', accept, onchange }).click();
  });
}

function createRecordButton(sendFile) {
  const idleLabel = 'Record voice note';
  const button = createButton(idleLabel, startRecording);

  async function startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream);
    recorder.ondataavailable = (event) => {
      stream.getTracks().forEach((track) => track.stop());
      Object.assign(button, { textContent: idleLabel, onclick: startRecording });
      sendFile(event.data, { path: 'voice-notes' });
    };
    recorder.start();
    Object.assign(button, { textContent: 'Stop and send', onclick: () => recorder.stop() });
  }

  return button;
}

export function createAttachmentButtons({ sendFile, sendMessage }) {
  return [
    ...FILE_KINDS.map((kind) => createFileButton(kind, sendFile)),
    createRecordButton(sendFile),
    ...Object.entries(SAMPLE_MESSAGES).map(([label, message]) =>
      createButton(label, () => sendMessage(message)),
    ),
  ];
}
