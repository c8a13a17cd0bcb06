import { Children, Fragment } from 'react';
import { Card } from './Card.js';
import { Separator } from './Separator.js';

/** A card with a separator between its children. */
export function ListGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
