import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { LongTaskFooter } from '@/components/shared/long-task-footer';
import { useLongTask } from '@/components/shared/use-long-task';
import { useServices } from '@/components/shared/use-services';
import { isSetUp, type Logbook } from '@/domain/logbook/logbook';
import { InputError } from '@/domain/shared/input-error';
import {
  MAX_TRANSFER_BYTE_COUNT,
  parseEnvelope,
  TRANSFER_MESSAGES,
  type Envelope,
} from '@/domain/transfer/envelope';
import type { TransferContents } from '@/domain/transfer/payload';
import { openTransferFile } from '@/domain/transfer/transfer-file';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

import { PassphraseField, VisibilityButton } from './passphrase-field';
import { RestorePreview } from './restore-preview';

type RestoreFlowProps = Readonly<{
  currentLogbook: Logbook | 'unreadable';
  onConfirm: (contents: TransferContents) => Promise<void>;
  onBack: () => void;
}>;

/** `contents` is set once the passphrase has opened the file. */
type PickedFile = Readonly<{
  name: string;
  envelope: Envelope;
  contents?: TransferContents;
}>;

/** Pick, decrypt, preview, confirm. It needs neither router nor store, so it also runs when the database will not open. */
export function RestoreFlow({
  currentLogbook,
  onConfirm,
  onBack,
}: RestoreFlowProps) {
  const { files } = useServices();
  const task = useLongTask(
    'That did not work. Check that your phone has free space, then try again.',
  );
  const [file, setFile] = useState<PickedFile | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { control, getValues } = useForm({ defaultValues: { passphrase: '' } });

  function pickFile(): Promise<void> {
    return task.runTask(async () => {
      const result = await files.pickFile(MAX_TRANSFER_BYTE_COUNT);
      if (result.status === 'too-large')
        throw new InputError(TRANSFER_MESSAGES.tooLarge);
      if (result.status === 'picked')
        setFile({ name: result.name, envelope: parseEnvelope(result.bytes) });
    });
  }

  function decryptFile({ name, envelope }: PickedFile): Promise<void> {
    return task.runTask(async (onProgress) => {
      const passphrase = getValues('passphrase');
      if (passphrase === '')
        throw new InputError('Enter the passphrase you chose for this file.');
      setFile({
        name,
        envelope,
        contents: await openTransferFile(envelope, { passphrase, onProgress }),
      });
    });
  }

  function renderNextButton() {
    if (!file) return <Button label="Choose file" onPress={pickFile} />;
    const { contents } = file;
    if (!contents)
      return <Button label="Open file" onPress={() => decryptFile(file)} />;
    const isReplacing =
      currentLogbook === 'unreadable' || isSetUp(currentLogbook);
    return (
      <Button
        label={isReplacing ? 'Replace my logbook' : 'Restore'}
        variant={isReplacing ? 'destructive' : 'primary'}
        isBusy={task.isRunning}
        onPress={() => task.runTask(() => onConfirm(contents))}
      />
    );
  }

  return (
    <Screen
      title="Import transfer file"
      onBack={onBack}
      footer={
        <LongTaskFooter task={task} progressLabel="Decrypting">
          {renderNextButton()}
        </LongTaskFooter>
      }
    >
      {file ? (
        <RowGroup>
          <ListRow
            icon="file"
            title={file.name}
            detail="Choose another file"
            onPress={pickFile}
          />
        </RowGroup>
      ) : (
        <EmptyState
          icon="smartphone"
          title="From another phone"
          message="Choose the transfer file you exported from Sennight. You will see what it holds before anything changes."
        />
      )}
      {file && !file.contents && (
        <>
          <PassphraseField
            control={control}
            name="passphrase"
            label="Passphrase"
            isVisible={isVisible}
          />
          <VisibilityButton isVisible={isVisible} onChange={setIsVisible} />
        </>
      )}
      {file?.contents && (
        <RestorePreview
          contents={file.contents}
          currentLogbook={currentLogbook}
        />
      )}
    </Screen>
  );
}
