import type {PropsWithChildren} from 'react';
import {Card} from '../../components/Card';
import {DividedRows} from '../../components/Divider';

/** A group of DetailRows in a sheet. */
export function DetailCard({children}: PropsWithChildren) {
  return (
    <Card variant="muted" hasRows>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
