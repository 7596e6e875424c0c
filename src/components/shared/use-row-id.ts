import { useState } from 'react';

import { useServices } from './use-services';

/** The id that a form saves under. It is fixed on mount, so saving twice writes one row. */
export function useRowId(
  existingRow: Readonly<{ id: string }> | undefined,
): string {
  const { random } = useServices();
  const [id] = useState(() => existingRow?.id ?? random.createId());
  return id;
}
