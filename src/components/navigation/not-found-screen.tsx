import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { returnToHome } from './close-screen';

export function NotFoundScreen() {
  return (
    <Screen title="Sennight">
      <EmptyState
        icon="compass"
        title="Nothing here"
        message="That link does not lead to a screen or an entry in your logbook."
      >
        <Button label="Go to Home" onPress={returnToHome} />
      </EmptyState>
    </Screen>
  );
}
