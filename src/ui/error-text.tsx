import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useRevealView } from './revealing-scroll-view';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Announces `message` and scrolls it into view. */
export function ErrorText({
  message,
}: Readonly<{ message: string | undefined }>) {
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();
  useAnnouncement(message);
  useEffect(() => revealView(viewRef.current), [message, revealView]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Text role="alert" variant="captionBold" color="danger">
        {message}
      </Text>
    </View>
  );
}
