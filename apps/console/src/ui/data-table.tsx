import type { Result } from '@approval/client/react';
import { Alert, Box, Button, Skeleton, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

export function Missing({ result: { error, retry } }: { result: Result<unknown> }): ReactNode {
  if (!error) return <Skeleton height={96} />;
  return (
    <Alert color="red" title={error.message}>
      <Button variant="default" onClick={() => retry()}>
        Retry
      </Button>
    </Alert>
  );
}

type Props<Item> = {
  result: Result<Item[]> & { hasMore?: boolean; loadMore?(): void };
  empty: string;
  /** By heading. The headings of the columns of controls are not shown. */
  columns: Record<string, (item: Item, index: number) => ReactNode>;
};

const CONTROLS = ['Actions', 'Select'];

export function DataTable<Item>({ result, empty, columns }: Props<Item>): ReactNode {
  if (!result.data) return <Missing result={result} />;
  if (result.data.length === 0) return <Text c="dimmed">{empty}</Text>;
  const rows = result.data.map((item, index) => ({
    item,
    index,
    key: (item as { id?: string }).id ?? index,
  }));
  return (
    <Box style={{ overflowX: 'auto' }}>
      <Table verticalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            {Object.keys(columns).map((heading) => (
              <Table.Th key={heading}>
                {CONTROLS.includes(heading) ? <VisuallyHidden>{heading}</VisuallyHidden> : heading}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({ item, index, key }) => (
            <Table.Tr key={key}>
              {Object.entries(columns).map(([heading, cell]) => (
                <Table.Td key={heading} ta={heading === 'Actions' ? 'right' : undefined}>
                  {cell(item, index)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {result.hasMore && (
        <Button variant="subtle" onClick={result.loadMore}>
          Show more
        </Button>
      )}
    </Box>
  );
}
