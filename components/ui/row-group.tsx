import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './card';
import { Divider } from './divider';

type RowGroupProps = { children: ReactNode; dividerInset?: number };

/** A card of rows with a divider between each two. For a virtualised list, use CardListItem. */
export function RowGroup({ children, dividerInset = 56 }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
