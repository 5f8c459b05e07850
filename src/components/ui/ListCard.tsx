import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}
