import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '@appTypes/LogEntry';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { ScrollContent } from '@components/ScrollContent';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import {
  convertFieldsToForm,
  convertFormToFields,
  createEntryFormSchema,
} from '@core/log/entryForm';
import { formatUtcDate } from '@core/log/fieldValues';
import { usePlatform } from '@hooks/usePlatform';
import { useServices } from '@hooks/useServices';
import { GUTTER, SPACING } from '@theme/layout';
import { getErrorMessage } from '@utils/errors';

import { EntryFields } from './EntryFields';
import { HiddenFields } from './HiddenFields';
import { useSaveButton } from './useSaveButton';

interface EntryFormProps {
  readonly entry: LogEntry;
  readonly isNew: boolean;
}

export function EntryForm({ entry, isNew }: EntryFormProps): ReactElement {
  const { logbook } = useServices();
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const defaultValues = useMemo(() => convertFieldsToForm(entry), [entry]);
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(
      createEntryFormSchema(isNew ? null : defaultValues, () => clock.getWallTimeMs()),
    ),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [qrzUploaded, setQrzUploaded] = useState(entry.qrzUploaded);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [failure, setFailure] = useState<{ title: string; cause: string } | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const isUploadChanged = qrzUploaded !== entry.qrzUploaded;

  // In an effect, so that the guard is released before the screen closes.
  useEffect(() => {
    if (isFinished && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function finishWith(write: Promise<void>, failureTitle: string): Promise<void> {
    try {
      await write;
      setIsFinished(true);
    } catch (error) {
      setFailure({ title: failureTitle, cause: getErrorMessage(error) });
    }
  }

  const saveEntry = form.handleSubmit(values => {
    const fields = {
      ...convertFormToFields(values, entry),
      ...(isUploadChanged && { qrzUploaded }),
    };
    return finishWith(logbook.saveEntry(entry.id, fields), 'The contact was not saved');
  });

  function deleteEntry(): void {
    setIsConfirmingDelete(false);
    void finishWith(logbook.deleteEntry(entry.id), 'The contact was not deleted');
  }

  useSaveButton(() => void saveEntry(), isSubmitting);

  return (
    <View style={styles.screen}>
      {failure && (
        <Banner
          kind="error"
          title={failure.title}
          message={`Check that the device has free storage, then try again. (${failure.cause})`}
          onDismiss={() => setFailure(null)}
          style={styles.banner}
        />
      )}
      <ScrollContent>
        <EntryFields form={form} isNew={isNew} />
        {!isNew && (
          <>
            <Section>
              <SwitchRow
                icon="cloudDone"
                title="Uploaded to QRZ"
                value={qrzUploaded}
                onValueChange={setQrzUploaded}
              />
            </Section>
            <HiddenFields entry={entry} />
            <Button
              label="Delete contact"
              icon="delete"
              variant="dangerOutline"
              onPress={() => setIsConfirmingDelete(true)}
            />
          </>
        )}
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={(isDirty || isUploadChanged) && !isFinished} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this contact?"
        message={`${entry.call} on ${formatUtcDate(entry.qsoDateMs)} will be removed from your log. This cannot be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteEntry}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
