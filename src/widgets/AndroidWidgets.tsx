'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  ListWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { DARK, LIGHT, RADIUS, SIZE, SPACE, type Colours } from '@/constants/theme';

import type { Snapshot, WidgetTask } from './snapshot';

export const TICK = 'TICK';

/** The library calls these as plain functions, so they have no hooks and no fragments, and never return null. */
interface Props {
  snapshot: Snapshot;
  colours: Colours;
}

const RING = 56;
const RING_RADIUS = 24;
/** The heights of the list widget from which these fit under its ring and its +. */
const FITS_FROM = { more: 120, portrait: 165 };

const type = (fontSize: number, colour: string): TextWidgetStyle => ({
  fontSize,
  fontFamily: 'Nunito_700Bold',
  color: colour as HexColor,
});

const page = (colours: Colours): FlexWidgetStyle => ({
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADIUS.l,
  backgroundColor: colours.ground as HexColor,
});

const opens = (uri: string): { clickAction: string; clickActionData: { uri: string } } => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
});

const restful = ({ done, words }: Snapshot): string => (done > 0 ? words.allDone : words.empty);

/** Only numbers and colours go into an SVG, never a user's text. */
const centredSvg = (side: number, shapes: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${shapes}</svg>`;

function Ring({ snapshot: { done, target }, colours }: Props): ReactElement {
  const length = 2 * Math.PI * RING_RADIUS;
  const circle = `<circle r="${RING_RADIUS}" fill="none" stroke-width="6"`;
  const dash = `stroke-dasharray="${length * Math.min(1, done / target)} ${length}" stroke-linecap="round"`;
  const arc = done > 0 ? `${circle} stroke="${colours.accent}" ${dash} transform="rotate(-90)"/>` : '';
  const svg = centredSvg(RING, `${circle} stroke="${colours.line}"/>${arc}`);
  const box = { width: RING, height: RING };
  return (
    <OverlapWidget style={box}>
      <SvgWidget svg={svg} style={box} />
      <FlexWidget style={{ ...box, alignItems: 'center', justifyContent: 'center' }}>
        <TextWidget text={`${done}/${target}`} allowFontScaling={false} maxLines={1} style={type(14, colours.text)} />
      </FlexWidget>
    </OverlapWidget>
  );
}

/** It is a list of one row for the reason given at `TasksWidget`. */
function AddButton({ snapshot: { addLink, words }, colours }: Props): ReactElement {
  const box = { width: SIZE.target, height: SIZE.target };
  const plus = `<path d="M-6 0H6M0-6V6" stroke="${colours.onFill}" stroke-width="2.5" stroke-linecap="round"/>`;
  return (
    <ListWidget style={box}>
      <FlexWidget {...opens(addLink)} accessibilityLabel={words.add} style={box}>
        <SvgWidget svg={centredSvg(SIZE.target, `<circle r="15" fill="${colours.accent}"/>${plus}`)} style={box} />
      </FlexWidget>
    </ListWidget>
  );
}

function BloomWidget({ snapshot, colours }: Props): ReactElement {
  const { tasks, words, link, portrait } = snapshot;
  const next = tasks.at(0);
  const text = next?.title ?? restful(snapshot);
  return (
    <FlexWidget
      {...opens(link)}
      accessibilityLabel={[words.bloomLabels[0], next && words.next, text].filter(Boolean).join('\n')}
      style={{ ...page(colours), padding: SPACE.m, justifyContent: 'space-between' }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        <Ring snapshot={snapshot} colours={colours} />
        <ImageWidget image={portrait} imageWidth={SIZE.target} imageHeight={SIZE.target} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {next && <TextWidget text={words.next} maxLines={1} style={type(12, colours.muted)} />}
          <TextWidget text={text} maxLines={next ? 2 : 3} truncate="END" style={type(14, colours.text)} />
        </FlexWidget>
        <AddButton snapshot={snapshot} colours={colours} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TaskRow({ task, colours }: { task: WidgetTask; colours: Colours }): ReactElement {
  const line = { height: SIZE.target, flexDirection: 'row', alignItems: 'center' } as const;
  const box = { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: colours.outline as HexColor };
  return (
    <FlexWidget style={{ ...line, width: 'match_parent' }}>
      <FlexWidget
        clickAction={TICK}
        clickActionData={{ id: task.id, asOf: String(task.finishStamp) }}
        accessibilityLabel={task.finishLabel}
        style={{ ...line, width: SIZE.button, justifyContent: 'center' }}
      >
        <FlexWidget style={box} />
      </FlexWidget>
      <FlexWidget {...opens(task.link)} accessibilityLabel={task.title} style={{ ...line, width: 0, flex: 1 }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <TextWidget text={task.title} maxLines={1} truncate="END" style={type(15, colours.text)} />
        </FlexWidget>
        {task.time !== '' && (
          <TextWidget text={task.time} maxLines={1} style={{ ...type(12, colours.muted), marginLeft: SPACE.s }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

/**
 * The rows are in a list, where taps share one pending intent. Outside one, the library numbers its pending intents by
 * the clock, and two tap areas drawn within a millisecond cancel each other. So a widget has only one of those.
 */
function TasksWidget({ snapshot, colours, height }: Props & { height: number }): ReactElement {
  const { tasks, words, link, portrait } = snapshot;
  const listHeight = Math.min(tasks.length * SIZE.target, Math.max(SIZE.target, height - 2 * SPACE.xs));
  return (
    <FlexWidget
      {...opens(link)}
      accessibilityLabel={[words.bloomLabels[0], tasks.length > 0 ? words.more : restful(snapshot)].join('\n')}
      style={{ ...page(colours), paddingHorizontal: SPACE.m, flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ alignItems: 'center' }}>
        <Ring snapshot={snapshot} colours={colours} />
        {height >= FITS_FROM.portrait && (
          <ImageWidget image={portrait} imageWidth={SIZE.target} imageHeight={SIZE.target} />
        )}
        <AddButton snapshot={snapshot} colours={colours} />
        {height >= FITS_FROM.more && words.more !== '' && (
          <TextWidget text={words.more} maxLines={1} style={type(12, colours.muted)} />
        )}
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1, marginLeft: SPACE.xs }}>
        {tasks.length > 0 ? (
          <ListWidget style={{ width: 'match_parent', height: listHeight }}>
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} colours={colours} />
            ))}
          </ListWidget>
        ) : (
          <TextWidget text={restful(snapshot)} style={{ ...type(15, colours.muted), marginLeft: SPACE.m }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function widgetFor({ widgetName, height }: WidgetInfo, snapshot: Snapshot): WidgetRepresentation {
  const view = (colours: Colours): ReactElement =>
    widgetName === 'Bloom' ? (
      <BloomWidget snapshot={snapshot} colours={colours} />
    ) : (
      <TasksWidget snapshot={snapshot} colours={colours} height={height} />
    );
  return { light: view(LIGHT), dark: view(DARK) };
}
