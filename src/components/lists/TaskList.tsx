import { createContext, memo, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps, type ListRenderItemInfo } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { ListRow } from '@/domain/lists/rows';
import { useJustAdded } from '@/store/capture/quickAdd';

import { ClosingGap } from './ClosingGap';
import { isSameLine, useLines, useMountedLines, type Line, type Lines } from './useClosingGaps';
import { SectionHeader } from './SectionHeader';
import { TaskRow } from '@/components/tasks/TaskRow';

/** Each mounted line reads its content from here, so that a row can leave and return without the list being redrawn. */
const LinesContext = createContext<Lines>(new Map());

const LineContent = memo(
  function LineContent({ name, line }: { name: string; line?: Line }): ReactElement | null {
    if (!line) return null;
    if (typeof line === 'string') return <TaskRow id={name} />;
    if (line.kind !== 'gap') return <SectionHeader marker={line} />;
    return line.ofTask ? <TaskRow id={name} gap={line} /> : <ClosingGap gap={line} />;
  },
  (before, now) => isSameLine(before.line, now.line),
);

function MountedLine({ name }: { name: string }): ReactElement {
  return <LineContent name={name} line={use(LinesContext).get(name)} />;
}

const renderLine = ({ item }: ListRenderItemInfo<string>): ReactElement => <MountedLine name={item} />;
const keyOfLine = (key: string): string => key;

/** Cells that note their height for as long as they are mounted. */
function measuredCells() {
  const heights = new Map<string, number>();
  function Cell({ cellKey, onLayout, onFocusCapture, children }: CellRendererProps<string>): ReactElement {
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
  // A line's content follows from its key alone, so a line that only moves is not drawn again.
  return { heights, Cell: memo(Cell, (before, now) => before.item === now.item) };
}

interface Props {
  items: ListRow[];
  footer?: ReactElement | null;
  onEndReached?(): void;
}

/** Rows are keyed and never recycled, so none can show another's state, and focus moves in the order on screen. */
export function TaskList({ items, footer, onEndReached }: Props): ReactElement {
  const list = useRef<FlatList<string>>(null);
  const [{ heights, Cell }] = useState(measuredCells);
  const lines = useLines(items, heights);
  const mounted = useMountedLines(lines);

  useEffect(
    () =>
      useJustAdded.subscribe(({ ids }, before) => {
        if (ids.length > before.ids.length) list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  return (
    <LinesContext value={lines}>
      <FlatList
        ref={list}
        testID="task-list"
        data={[...mounted.keys()]}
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
    </LinesContext>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: 80 } });
