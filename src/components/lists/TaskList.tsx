import { type ReactElement, use, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SearchQuery } from '@/components/search/MatchLine';
import { TaskRow } from '@/components/tasks/TaskRow';
import { ComingUpContext } from '@/components/today/DueIn';
import { DISMISS_ON_DRAG } from '@/components/ui/keyboard';
import { SIZE, SPACE } from '@/constants/theme';
import { groupAround } from '@/domain/lists/dragging';
import { keyOfRow, type ListRow } from '@/domain/lists/rows';
import type { DueSoon } from '@/domain/today/todayList';
import { useListSnapshot } from '@/store/lists/listSnapshot';

import { ClosingGap } from './ClosingGap';
import { DragFrame } from './DragFrame';
import { HoldContext, type HoldRow } from './holdContext';
import { createListCell } from './ListCell';
import { createListGeometry } from './listGeometry';
import { createRowDrag } from './rowDrag';
import { SectionHeader } from './SectionHeader';
import { type RowOrGap, useClosingGaps } from './useClosingGaps';
import { useRevealAdded } from './useRevealAdded';

function renderRow({ item }: ListRenderItemInfo<RowOrGap>): ReactElement {
  if (typeof item === 'string') return <TaskRow id={item} />;
  return item.kind === 'gap' ? <ClosingGap {...item} /> : <SectionHeader section={item} />;
}

/** Screens of rows that stay mounted, half above and half below, so that a fling finds none blank. */
const WINDOW_SCREENS = 9;

const NONE_SOON: DueSoon[] = [];

function listParts() {
  const geometry = createListGeometry();
  const rowDrag = createRowDrag(geometry);
  return { geometry, rowDrag, Cell: createListCell(geometry, rowDrag) };
}

interface Props {
  rows: ListRow[];
  comingUp?: DueSoon[];
  /** The rows' order is not the user's, so a hold only opens Later. */
  fixedOrder?: boolean;
  header?: ReactElement;
  footer?: ReactElement | null;
  onScroll?(offset: number): void;
  onEndReached?(): void;
}

/** Rows are keyed and never recycled, so none can show another's state, and focus moves in the order on screen. */
export function TaskList({
  rows,
  comingUp = NONE_SOON,
  fixedOrder,
  header,
  footer,
  onScroll,
  onEndReached,
}: Props): ReactElement {
  const [{ geometry, rowDrag, Cell }] = useState(listParts);
  const { list, frame, heights, noteOffset } = geometry;
  const heldRows = useStore(rowDrag.store, ({ drag }) => drag?.rows);
  const data = useClosingGaps(heldRows ?? rows, heights, use(SearchQuery));
  useRevealAdded(geometry, rows);

  // Every row reads `hold`, so it must stay the same function as the list changes.
  const latestRows = useRef(rows);
  useEffect(() => void (latestRows.current = rows), [rows]);
  const hold: HoldRow = (id, onHeld) => {
    const group = fixedOrder ? [id] : groupAround(useListSnapshot.getState().groups, latestRows.current, id);
    void rowDrag.lift({ id, rows: latestRows.current, group, onHeld });
  };

  return (
    <HoldContext value={hold}>
      <ComingUpContext value={comingUp.length > 0 ? comingUp : NONE_SOON}>
        <DragFrame rowDrag={rowDrag} frameRef={frame}>
          <FlatList
            ref={list}
            testID="task-list"
            data={data}
            keyExtractor={keyOfRow}
            renderItem={renderRow}
            CellRendererComponent={Cell}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              noteOffset(contentOffset.y);
              onScroll?.(contentOffset.y);
            }}
            scrollEventThrottle={16}
            onEndReached={onEndReached}
            initialNumToRender={6}
            maxToRenderPerBatch={4}
            windowSize={WINDOW_SCREENS}
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={DISMISS_ON_DRAG}
            contentContainerStyle={styles.content}
          />
        </DragFrame>
      </ComingUpContext>
    </HoldContext>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SIZE.toast } });
