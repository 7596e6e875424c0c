import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { listHomeNotices, type HomeNotice } from '@/domain/home/home-notices';

import { useAppState } from './use-runtime';

/** Keeps its identity until a notice changes, so the minute tick does not re-render the list. */
export function useHomeNotices(): readonly HomeNotice[] {
  const previousNotices = useRef<readonly HomeNotice[]>([]);
  return useAppState(({ logbook, now, reminderStatus }) => {
    const notices = listHomeNotices(logbook, now, reminderStatus);
    const isUnchanged =
      notices.length === previousNotices.current.length &&
      notices.every((notice, index) =>
        shallow(notice, previousNotices.current[index]),
      );
    if (!isUnchanged) previousNotices.current = notices;
    return previousNotices.current;
  });
}
