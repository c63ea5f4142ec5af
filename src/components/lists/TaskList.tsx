import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps, type ListRenderItemInfo } from 'react-native';

import { TaskRow } from '@/components/tasks/TaskRow';
import { SPACE } from '@/constants/theme';
import { keyOfRow, type ListRow } from '@/domain/lists/rows';
import { useJustAdded } from '@/store/capture/quickAdd';

import { ClosingGap } from './ClosingGap';
import { SectionHeader } from './SectionHeader';
import { useClosingGaps, type RowOrGap } from './useClosingGaps';

function renderRow({ item }: ListRenderItemInfo<RowOrGap>): ReactElement {
  if (typeof item === 'string') return <TaskRow id={item} />;
  return item.kind === 'gap' ? <ClosingGap {...item} /> : <SectionHeader section={item} />;
}

/** Screens of rows that stay mounted, half above and half below, so that a fling finds none blank. */
const WINDOW_SCREENS = 9;

/** Cells that note their height for as long as they are mounted. */
function measuredCells() {
  const heights = new Map<string, number>();
  function Cell({ cellKey, onLayout, onFocusCapture, children }: CellRendererProps<RowOrGap>): ReactElement {
    useEffect(() => () => void heights.delete(cellKey), [cellKey]);
    return (
      <View
        {...{ onFocusCapture }}
        onLayout={(event) => {
          heights.set(cellKey, event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
      >
        {children}
      </View>
    );
  }
  // A cell that only changes its index is not drawn again.
  return { heights, Cell: memo(Cell, (before, now) => before.item === now.item) };
}

interface Props {
  rows: ListRow[];
  footer?: ReactElement | null;
  onEndReached?(): void;
}

/** Rows are keyed and never recycled, so none can show another's state, and focus moves in the order on screen. */
export function TaskList({ rows, footer, onEndReached }: Props): ReactElement {
  const list = useRef<FlatList<RowOrGap>>(null);
  const [{ heights, Cell }] = useState(measuredCells);
  const data = useClosingGaps(rows, heights);

  useEffect(
    () =>
      useJustAdded.subscribe(({ ids }, before) => {
        if (ids.length > before.ids.length) list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  return (
    <FlatList
      ref={list}
      testID="task-list"
      data={data}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      CellRendererComponent={Cell}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={WINDOW_SCREENS}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: 80 } });
