import type {
  PasskeyCreationOptions,
  PasskeyCredential,
  PasskeyRequestOptions,
} from '@/lib/api/generated';

/** The system's passkey sheet. A prompt resolves with null if the user cancels it. */
export interface PasskeyPrompt {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyCredential | null>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyCredential | null>;
}
