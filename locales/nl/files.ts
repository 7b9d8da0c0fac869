import type { files as english } from '../en/files';

export const files: typeof english = {
  attach: 'Bestand bijvoegen',
  sources: {
    camera: { title: 'Camera', subtitle: 'Maak een foto' },
    library: { title: 'Foto’s en video’s', subtitle: 'Video’s tot 16 MB' },
    document: { title: 'Document', subtitle: 'Pdf, Office of tekst, tot 100 MB' },
  },
  kinds: {
    image: 'Foto',
    video: 'Video',
    audio: 'Spraakbericht',
    document: 'Document',
    sticker: 'Sticker',
  },
  remove: '{{name}} verwijderen',
  view: '{{kind}}, op volledig scherm bekijken',
  options: 'Bestandsopties',
  share: 'Openen of delen',
  save: 'Bewaren in bestanden',
  play: 'Afspelen',
  pause: 'Pauzeren',
  position: 'Afspeelpositie',
  kilobytes: '{{size, number}} kB',
  megabytes: '{{size, number}} MB',
  uploading: 'Uploaden, {{percentage}}%',
  downloading: 'Downloaden…',
  receiving: 'Ontvangen…',
  receiveFailed: 'WhatsApp heeft dit bestand niet doorgegeven',
  loadFailed: 'Kan dit bestand niet laden',
  exportFailed: 'Kan dit bestand niet ophalen. Controleer je verbinding en vrije opslag.',
  queueFailed:
    'Kan het bestand niet klaarzetten. Controleer je vrije opslag en voeg het opnieuw toe.',
  playbackFailed: 'Kan dit bestand niet afspelen',
  suspended: 'Je kunt dit na je telefoongesprek afspelen',
  refused: 'Kan {{name}} niet gebruiken',
  tooLarge: 'Dit bestand is {{size}}. De limiet voor dit type bestand is {{maxMegabytes}} MB.',
  formats: {
    image: 'Deze afbeelding is niet leesbaar. Gebruik een JPEG-, PNG- of HEIC-foto.',
    video: 'WhatsApp accepteert alleen MP4- en 3GP-video’s.',
    audio: 'WhatsApp accepteert alleen AAC-, AMR-, M4A-, MP3- en OGG-audio.',
    document: 'WhatsApp accepteert alleen pdf-, Word-, Excel-, PowerPoint- en tekstdocumenten.',
  },
  cameraDenied: {
    title: 'Voor foto’s is je camera nodig',
    message: 'Sta de camera toe in de instellingen van je telefoon om een foto te maken.',
  },
};
