import { router } from 'expo-router';

import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@/domain/logbook/disclaimer';
import { Button } from '@/ui/button';
import { CoverScreen } from '@/ui/cover-screen';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';

export function WelcomeScreen() {
  return (
    <CoverScreen
      title="Sennight"
      message="One shot a week, kept in one quiet place."
      footer={
        <>
          <Button
            label="I understand"
            onPress={() => router.navigate('/setup')}
          />
          <Button
            label="Restore from a transfer file"
            variant="plain"
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="lock"
          title="Stays on this phone"
          detail="No account and no server"
        />
        <ListRow
          icon="bell"
          title="One reminder"
          detail="On the day and time you choose"
        />
        <ListRow
          icon="file-text"
          title="Ready for your doctor"
          detail="Your entries, as you wrote them"
        />
      </RowGroup>
      <Notice title={DISCLAIMER_TITLE} message={DISCLAIMER_TEXT} />
    </CoverScreen>
  );
}
