import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useServices } from '@/components/shared/use-services';
import { createTextSchema, MAX_NAME_LENGTH } from '@/domain/logbook/text-rules';
import type { Clock } from '@/domain/ports/device';
import {
  MAX_QUESTIONS_LENGTH,
  type ReportOptions,
} from '@/domain/report/report-content';
import { getTrailingRange } from '@/domain/time/local-date';
import { createPastDateSchema } from '@/domain/time/time-rules';
import { useToday } from '@/state/views/logbook-views';
import { useAppState } from '@/state/views/use-runtime';

export const DEFAULT_REPORT_DAYS = 90;

export type ReportValues = Omit<ReportOptions, 'createdOn'>;

function createReportSchema(clock: Clock) {
  const pastDateSchema = createPastDateSchema(clock);
  return v.object({
    range: v.pipe(
      v.object({ from: pastDateSchema, to: pastDateSchema }),
      v.forward(
        v.check(
          ({ from, to }) => from <= to,
          'The end date is before the start date.',
        ),
        ['to'],
      ),
    ),
    reportName: createTextSchema(MAX_NAME_LENGTH),
    reportBirthDate: v.nullable(pastDateSchema),
    reportQuestions: createTextSchema(MAX_QUESTIONS_LENGTH),
    includesNotes: v.boolean(),
  });
}

export function useReportForm() {
  const { clock } = useServices();
  const today = useToday();
  const { reportName, reportBirthDate, reportQuestions } = useAppState(
    (state) => state.logbook.settings,
  );
  return useForm<ReportValues>({
    mode: 'onChange',
    resolver: valibotResolver(createReportSchema(clock)),
    defaultValues: {
      range: getTrailingRange(today, DEFAULT_REPORT_DAYS),
      reportName,
      reportBirthDate,
      reportQuestions,
      includesNotes: false,
    },
  });
}
