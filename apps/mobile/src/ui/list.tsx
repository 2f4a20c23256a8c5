import type { ListResult } from '@approval/client/react';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import { View } from 'react-native';
import { Button, Touch } from './buttons';
import { Inline, SectionHeader, Stack } from './layout';
import { Empty, type EmptyProps, Missing } from './states';
import { MARGIN, useColors } from './theme';

type Props<Item> = {
  result: ListResult<Item>;
  empty: EmptyProps;
  renderRow(item: Item): ReactNode;
  /** A header stands above each row whose section differs from the last. */
  sectionOf?(item: Item): string;
  /** Whatever else the rows depend on. */
  extraData?: unknown;
  header?: ReactElement;
  ref?: Ref<LegendListRef>;
};

export function List<Item extends { id: string }>({
  result,
  empty,
  renderRow,
  sectionOf,
  extraData,
  header,
  ref,
}: Props<Item>): ReactNode {
  // On the web, LegendList loops until React gives up if its rows change while it is hidden under another screen.
  const shown = useRef(result.data);
  if (useIsFocused()) shown.current = result.data;
  const items = shown.current;
  if (!items?.length) return items && !result.hasMore ? <Empty {...empty} /> : <Missing result={result} />;

  return (
    <View testID="list" style={{ flex: 1 }}>
      <LegendList
        ref={ref}
        data={items}
        extraData={sectionOf ? [items, extraData] : extraData}
        keyExtractor={({ id }) => id}
        recycleItems={false}
        estimatedItemSize={80}
        keyboardShouldPersistTaps="handled"
        onEndReached={result.loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={header}
        style={{ flex: 1 }}
        renderItem={({ item, index }) => {
          const above = items[index - 1];
          const section = sectionOf?.(item);
          return (
            <>
              {section && (!above || sectionOf?.(above) !== section) && (
                <SectionHeader>{section}</SectionHeader>
              )}
              {renderRow(item)}
            </>
          );
        }}
      />
    </View>
  );
}

/** For a short list inside a page that scrolls. */
export function Rows<Item extends { id: string }>({
  result,
  empty,
  renderRow,
}: Pick<Props<Item>, 'result' | 'empty' | 'renderRow'>): ReactNode {
  if (!result.data) return <Missing result={result} />;
  if (result.data.length === 0) return <Empty {...empty} />;
  return (
    <View style={{ marginHorizontal: -MARGIN }}>
      {result.data.map((item) => (
        <View key={item.id}>{renderRow(item)}</View>
      ))}
      {result.hasMore && <Button look="link" label="Show more" onPress={result.loadMore} />}
    </View>
  );
}

export const rowPadding = { paddingHorizontal: MARGIN, paddingVertical: 12 };

type RowProps = {
  lead?: ReactNode /** Controls of their own, outside the row's tap. */;
  before?: ReactNode;
  after?: ReactNode;
  onPress(): void;
  children: ReactNode;
};

export function Row({ lead, before, after, onPress, children }: RowProps): ReactNode {
  return (
    <Inline
      gap={0}
      style={{
        borderBottomWidth: 1,
        borderColor: useColors().line,
        paddingLeft: before ? 6 : 0,
        paddingRight: after ? MARGIN : 0,
      }}
    >
      {before}
      <Touch onPress={onPress} style={{ ...rowPadding, flex: 1, paddingLeft: before ? 4 : MARGIN }}>
        <Inline gap={12}>
          {lead}
          <Stack grow gap={2}>
            {children}
          </Stack>
        </Inline>
      </Touch>
      {after}
    </Inline>
  );
}
