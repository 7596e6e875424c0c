import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormDateField } from '@/components/shared/forms/form-date-field';
import { useDateFormatter } from '@/components/shared/use-services';
import { findDateSpan, formatEntryCounts } from '@/domain/logbook/entries';
import type { Logbook } from '@/domain/logbook/logbook';
import { sliceEntries } from '@/domain/report/report-content';
import {
  getTrailingRange,
  isLocalDate,
  type LocalDate,
} from '@/domain/time/local-date';
import { useToday } from '@/state/views/logbook-views';
import { useAppState } from '@/state/views/use-runtime';
import { Chip } from '@/ui/chip';
import { FieldRow } from '@/ui/field-row';
import { Notice } from '@/ui/notice';
import { WrapRow } from '@/ui/wrap-row';

import { DEFAULT_REPORT_DAYS, type ReportValues } from './use-report-form';

function listPresets(logbook: Logbook, today: LocalDate) {
  const { lastReportOn } = logbook.settings;
  return [
    { label: '30 days', range: getTrailingRange(today, 30) },
    {
      label: `${DEFAULT_REPORT_DAYS} days`,
      range: getTrailingRange(today, DEFAULT_REPORT_DAYS),
    },
    { label: '1 year', range: getTrailingRange(today, 365) },
    {
      label: 'All time',
      range: { from: findDateSpan(logbook)?.from ?? today, to: today },
    },
    ...(lastReportOn
      ? [
          {
            label: 'Since the last report',
            range: { from: lastReportOn, to: today },
          },
        ]
      : []),
  ];
}

export function RangeChooser({
  form: { control, setValue },
}: Readonly<{ form: UseFormReturn<ReportValues> }>) {
  const formatter = useDateFormatter();
  const logbook = useAppState((state) => state.logbook);
  const today = useToday();
  // Listed once, so that creating a report does not move "Since the last report".
  const [presets] = useState(() => listPresets(logbook, today));
  const range = useWatch({ control, name: 'range' });
  const isValid =
    isLocalDate(range.from) && isLocalDate(range.to) && range.from <= range.to;

  return (
    <>
      <WrapRow role="group" aria-label="Range">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={
              preset.range.from === range.from && preset.range.to === range.to
            }
            onPress={() =>
              setValue('range', preset.range, { shouldValidate: true })
            }
          />
        ))}
      </WrapRow>
      <FieldRow>
        <FormDateField
          control={control}
          name="range.from"
          label="From"
          mode="date"
          dependentField="range.to"
        />
        <FormDateField
          control={control}
          name="range.to"
          label="To"
          mode="date"
        />
      </FieldRow>
      {isValid && (
        <Notice
          icon="file-text"
          title={formatter.formatDateRange(range)}
          message={`${formatEntryCounts(sliceEntries(logbook, range))}, and your dose history.`}
        />
      )}
    </>
  );
}
