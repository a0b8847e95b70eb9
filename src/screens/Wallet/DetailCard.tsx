import type {PropsWithChildren} from 'react';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';

/** A group of DetailRows in a sheet. */
export function DetailCard({children}: PropsWithChildren) {
  return (
    <Card variant="muted" hasRows>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
