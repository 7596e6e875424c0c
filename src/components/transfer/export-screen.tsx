import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { closeScreen } from '@/components/navigation/close-screen';
import { LongTaskFooter } from '@/components/shared/long-task-footer';
import { useActions } from '@/components/shared/use-actions';
import { useLongTask } from '@/components/shared/use-long-task';
import {
  createTransferFile,
  MIN_PASSPHRASE_LENGTH,
} from '@/domain/transfer/transfer-file';
import { updateSettings } from '@/state/actions/settings-actions';
import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { PassphraseField, VisibilityButton } from './passphrase-field';

const passphraseFormSchema = v.pipe(
  v.object({
    passphrase: v.pipe(
      v.string(),
      v.check(
        (text) => [...text].length >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      ),
    ),
    repetition: v.string(),
  }),
  v.forward(
    v.check(
      ({ passphrase, repetition }) => passphrase === repetition,
      'The two do not match.',
    ),
    ['repetition'],
  ),
);

export function ExportScreen() {
  const { services, store } = useRuntime();
  const { runWithoutUndo } = useActions();
  const task = useLongTask(
    'The file could not be created or shared. Try again.',
  );
  const [isVisible, setIsVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', repetition: '' },
  });

  const exportLogbook = handleSubmit(({ passphrase }) =>
    task.runTask(async (onProgress) => {
      await services.files.shareTextFile(
        await createTransferFile(store.getState().logbook, services, {
          passphrase,
          onProgress,
        }),
      );
      runWithoutUndo(updateSettings({ lastExportAt: services.clock.now() }));
      // The share sheet does not report whether the user sent the file.
      showToast('File created. Check that it arrived where you sent it.');
    }),
  );

  return (
    <Screen
      title="Export transfer file"
      onBack={closeScreen}
      footer={
        <LongTaskFooter task={task} progressLabel="Encrypting">
          <Button label="Export" onPress={exportLogbook} />
        </LongTaskFooter>
      }
    >
      <Text color="softText">
        One encrypted file with your whole logbook. Open it on a new phone, or
        keep it somewhere safe as a copy.
      </Text>
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        isVisible={isVisible}
      />
      <PassphraseField
        control={control}
        name="repetition"
        label="Repeat passphrase"
        isVisible={isVisible}
      />
      <VisibilityButton isVisible={isVisible} onChange={setIsVisible} />
      <Notice
        tone="warning"
        icon="key"
        title="It cannot be recovered"
        message={`Without the passphrase nobody can open the file, not even you. Use ${MIN_PASSPHRASE_LENGTH} characters or more; several unrelated words work well.`}
      />
    </Screen>
  );
}
