import { useState, type ComponentProps, type ReactNode } from 'react';
import { Icon, Row, RowGroup } from '@/components';
import { color } from '@/theme';

/** A row that opens to show more beneath it. */
export function Fold({
  children,
  ...row
}: ComponentProps<typeof Row> & { children: ReactNode }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          {...row}
          trailing={<Icon name={isOpen ? 'chevronUp' : 'chevronDown'} color={color.outline} />}
          onPress={() => setOpen(!isOpen)}
        />
      </RowGroup>
      {isOpen && children}
    </>
  );
}
