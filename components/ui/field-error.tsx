import { AppText } from './app-text';

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;

  return (
    <AppText role="alert" aria-live="polite" variant="labelMedium" color="error">
      {message}
    </AppText>
  );
}
