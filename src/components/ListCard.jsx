import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
