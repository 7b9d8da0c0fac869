import type { Tone } from '@/constants/theme';

const PERSON_TONES: Tone[] = ['primary', 'success', 'warning', 'error', 'teal'];

/** Map `personId` to a tone that is the same on every screen and device. */
export function getPersonTone(personId: string): Tone {
  const checksum = [...personId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PERSON_TONES[checksum % PERSON_TONES.length] ?? 'primary';
}
