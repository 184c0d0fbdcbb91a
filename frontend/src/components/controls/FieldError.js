import { AppText } from '../base/AppText';

export function FieldError({ message }) {
  if (!message) return null;

  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
