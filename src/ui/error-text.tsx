import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorText({
  message,
}: Readonly<{ message: string | undefined }>) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionBold" color="danger">
      {message}
    </Text>
  );
}
