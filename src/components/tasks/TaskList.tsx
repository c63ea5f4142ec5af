import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps, type ListRenderItemInfo } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { ListItem } from '@/domain/listItems';
import { useJustAdded } from '@/store/adding';

import { ClosingGap, isSameLine, keyOfLine, useGaps, type Line } from './gaps';
import { ListMarker } from './ListMarker';
import { TaskRow } from './TaskRow';

function renderLine({ item }: ListRenderItemInfo<Line>): ReactElement {
  if (typeof item === 'string') return <TaskRow id={item} />;
  if (item.kind !== 'gap') return <ListMarker marker={item} />;
  return item.ofTask ? <TaskRow id={item.key} gap={item} /> : <ClosingGap gap={item} />;
}

/** Cells that note their height for as long as they are mounted. */
function measuredCells() {
  const heights = new Map<string, number>();
  function Cell({ cellKey, onLayout, onFocusCapture, children }: CellRendererProps<Line>): ReactElement {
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
  // A line's content follows from its item alone, so a line that only moves is not drawn again.
  return { heights, Cell: memo(Cell, (before, now) => isSameLine(before.item, now.item)) };
}

interface Props {
  items: ListItem[];
  footer?: ReactElement | null;
  onEndReached?(): void;
}

/** Rows are keyed and never recycled, so none can show another's state, and focus moves in the order on screen. */
export function TaskList({ items, footer, onEndReached }: Props): ReactElement {
  const list = useRef<FlatList<Line>>(null);
  const [{ heights, Cell }] = useState(measuredCells);
  const lines = useGaps(items, heights);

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
      data={lines}
      keyExtractor={keyOfLine}
      renderItem={renderLine}
      CellRendererComponent={Cell}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: 80 } });
