import { createContext, use } from 'react';

import type { Locale } from '@/domain/ports/device';
import type { Services } from '@/domain/ports/services';
import {
  createDateFormatter,
  type DateFormatter,
} from '@/domain/time/date-formatter';
import type { DateTimePicker } from '@/ui/date-time-picker';

export type AppServices = Services &
  Readonly<{ DateTimePicker: DateTimePicker }>;

export const ServicesContext = createContext<AppServices | null>(null);

/** Unlike the runtime, the services exist before the database has opened. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext provider');
  return services;
}

const formatterByLocale = new WeakMap<Locale, DateFormatter>();

function getDateFormatter(locale: Locale): DateFormatter {
  const formatter =
    formatterByLocale.get(locale) ?? createDateFormatter(locale);
  formatterByLocale.set(locale, formatter);
  return formatter;
}

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().locale);
}
