import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../base/AppText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
