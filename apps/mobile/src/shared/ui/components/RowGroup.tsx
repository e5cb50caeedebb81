import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of ListRows or SwitchRows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
