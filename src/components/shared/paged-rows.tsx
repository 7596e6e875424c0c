import { useState, type ReactElement } from 'react';

import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';

const FIRST_PAGE_SIZE = 6;
const NEXT_PAGE_SIZE = 50;

type PagedRowsProps<Item> = Readonly<{
  items: readonly Item[];
  /** The element needs a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
}>;

/** A RowGroup for a list of unknown length inside a scrolling screen. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const remainingCount = items.length - shownCount;
  return (
    <RowGroup>
      {items.slice(0, shownCount).map(renderRow)}
      {remainingCount > 0 && (
        <Button
          label={`Show more (${remainingCount})`}
          variant="plain"
          onPress={() => setShownCount(shownCount + NEXT_PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
