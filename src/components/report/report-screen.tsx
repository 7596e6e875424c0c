import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { closeScreen } from '@/components/navigation/close-screen';
import { FormDateField } from '@/components/shared/forms/form-date-field';
import { FormTextField } from '@/components/shared/forms/form-text-field';
import { useDiscardGuard } from '@/components/shared/forms/use-discard-guard';
import { useActions } from '@/components/shared/use-actions';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import { renderReport } from '@/domain/report/render-report';
import { buildReportContent } from '@/domain/report/report-content';
import { updateSettings } from '@/state/actions/settings-actions';
import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/error-text';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';

import { RangeChooser } from './range-chooser';
import { useReportForm, type ReportValues } from './use-report-form';

export function ReportScreen() {
  const { services, store } = useRuntime();
  const { runWithoutUndo } = useActions();
  const form = useReportForm();
  const { control } = form;
  const { isSubmitting, dirtyFields } = form.formState;
  const [hasFailed, setHasFailed] = useState(false);
  useDiscardGuard(
    Boolean(dirtyFields.reportName || dirtyFields.reportQuestions),
  );

  const createPdf = useSingleFlight(async (values: ReportValues) => {
    const { logbook, today } = store.getState();
    setHasFailed(false);
    try {
      await services.printer.sharePdf(
        renderReport(
          buildReportContent(logbook, { ...values, createdOn: today }),
          services.locale,
        ),
      );
    } catch {
      setHasFailed(true);
      return;
    }
    const { reportName, reportBirthDate, reportQuestions, range } = values;
    runWithoutUndo(
      updateSettings({
        reportName,
        reportBirthDate,
        reportQuestions,
        lastReportOn: range.to,
      }),
    );
    form.reset(values);
  });

  return (
    <Screen
      title="Doctor report"
      onBack={closeScreen}
      footer={
        <>
          <ErrorText
            message={
              hasFailed
                ? 'The PDF could not be created or shared. Try again.'
                : undefined
            }
          />
          <Button
            label="Create PDF"
            isBusy={isSubmitting}
            onPress={form.handleSubmit(createPdf)}
          />
        </>
      }
    >
      <RangeChooser form={form} />
      <Section title="Optional">
        <FormTextField
          control={control}
          name="reportName"
          label="Name"
          autoCapitalize="words"
        />
        <FormDateField
          control={control}
          name="reportBirthDate"
          label="Date of birth"
          mode="date"
          clearLabel="Remove the date"
        />
        <FormTextField
          control={control}
          name="reportQuestions"
          label="Questions for my doctor"
          multiline
        />
      </Section>
      <RowGroup>
        <Controller
          control={control}
          name="includesNotes"
          render={({ field }) => (
            <SwitchRow
              title="Include my notes"
              detail="From shots, check-ins and weights"
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </Screen>
  );
}
