import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import type { RowByTable } from '@/domain/logbook/logbook';
import { useTable } from '@/state/views/logbook-views';

type RowFromRouteProps<Name extends 'shots' | 'weights' | 'regimens' | 'pens'> =
  Readonly<{
    table: Name;
    children: (row: RowByTable[Name]) => ReactNode;
  }>;

/** Finds the row that the route's `id` names. It is read once, so a form can close after deleting it. */
export function RowFromRoute<
  Name extends 'shots' | 'weights' | 'regimens' | 'pens',
>({ table, children }: RowFromRouteProps<Name>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rows: readonly RowByTable[Name][] = useTable(table);
  const [row] = useState(() =>
    rows.findLast((candidate) => candidate.id === id),
  );
  return row ? children(row) : <NotFoundScreen />;
}
