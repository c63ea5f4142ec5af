import { Button, Gauge, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  privacySensitive,
  resizable,
  shapes,
  strikethrough,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Colours } from '@/constants/theme';
import type { WidgetTick } from '@/domain/widgets/widgets';

import type { Snapshot, WidgetTask } from './snapshot';

export interface TodayProps {
  snapshot: Snapshot;
  light: Colours;
  dark: Colours;
  /** A file that the widget may read, or empty. */
  portrait: string;
  /** Taps that the app has not taken in yet. */
  ticks: WidgetTick[];
}

/**
 * This function is sent to the widget extension as text. It can use nothing from outside itself but SwiftUI's parts,
 * and no syntax for which Babel would call a helper, such as spreading. iOS draws its placeholder with no props.
 */
export function TodayWidget(
  props: TodayProps | Record<string, undefined>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const snapshot = props.snapshot;
  const colours = environment.colorScheme === 'dark' ? props.dark : props.light;
  const ticks = props.ticks ?? [];
  if (!snapshot || !colours) return <Image systemName="leaf" modifiers={[containerBackground('clear', 'widget')]} />;

  const family = environment.widgetFamily;
  const words = snapshot.words;
  const done = snapshot.done + ticks.length;
  const count = done + '/' + snapshot.target;
  const bloomLabel = words.bloomLabels[ticks.length] ?? count;
  const restful = done > 0 ? words.allDone : words.empty;
  const isTicked = (task: WidgetTask): boolean => ticks.some((tick) => tick.id === task.id);
  const onLockScreen = family.startsWith('accessory');
  const ink = onLockScreen ? 'primary' : colours.text;
  const page = [containerBackground(onLockScreen ? 'clear' : colours.ground, 'widget'), widgetURL(snapshot.link)];
  const fill = frame({ maxWidth: 10000, maxHeight: 10000, alignment: 'topLeading' });

  type Modifiers = ReturnType<typeof font>[];
  const type = (
    textStyle: 'caption' | 'subheadline' | 'headline' | 'body',
    colour: string,
    lines: number,
  ): Modifiers => [
    font({ textStyle: textStyle, design: 'rounded', weight: 'semibold' }),
    foregroundStyle(colour),
    lineLimit(lines),
    multilineTextAlignment('leading'),
  ];

  // A gauge's own labels are not drawn in a widget, so the count lies over it.
  const ring = (
    <ZStack modifiers={[accessibilityElement('ignore'), accessibilityLabel(bloomLabel)]}>
      <Gauge
        value={Math.min(1, done / snapshot.target)}
        modifiers={[gaugeStyle('circularCapacity'), tint(onLockScreen ? 'primary' : colours.accent)]}
      />
      <Text modifiers={type('subheadline', ink, 1).concat(minimumScaleFactor(0.5), frame({ maxWidth: 40 }))}>
        {count}
      </Text>
    </ZStack>
  );
  const portrait = (side: number): ReactElement | null =>
    props.portrait ? (
      <Image
        uiImage={props.portrait}
        modifiers={[resizable(), frame({ width: side, height: side }), accessibilityHidden(true)]}
      />
    ) : null;

  if (family === 'accessoryInline') return <Text modifiers={page}>{bloomLabel}</Text>;
  if (family === 'accessoryCircular') return <ZStack modifiers={page}>{ring}</ZStack>;
  if (onLockScreen) {
    return (
      <HStack spacing={8} modifiers={page}>
        {ring}
        <Text modifiers={type('headline', ink, 2).concat(accessibilityHidden(true))}>{words.bloom}</Text>
      </HStack>
    );
  }

  // Until the app has published again after an upgrade, the timeline is the first release's and has no such link.
  const add = !snapshot.addLink ? null : (
    <Link destination={snapshot.addLink} modifiers={[accessibilityLabel(words.add)]}>
      <ZStack modifiers={[frame({ width: 44, height: 44 }), contentShape(shapes.rectangle())]}>
        <Image systemName="plus.circle.fill" size={28} color={colours.accent} />
      </ZStack>
    </Link>
  );

  if (family === 'systemSmall') {
    const next = snapshot.tasks.find((task) => !isTicked(task));
    return (
      <VStack alignment="leading" spacing={2} modifiers={[fill].concat(page)}>
        <HStack spacing={0}>
          {ring}
          <Spacer minLength={0} />
          {portrait(52)}
        </HStack>
        <Spacer minLength={0} />
        <HStack alignment="bottom" spacing={0}>
          <VStack alignment="leading" spacing={2}>
            {next ? <Text modifiers={type('caption', colours.muted, 1)}>{words.next}</Text> : null}
            <Text
              modifiers={type('subheadline', ink, next ? 2 : 3).concat(minimumScaleFactor(0.8), privacySensitive())}
            >
              {next ? next.title : words.more || restful}
            </Text>
          </VStack>
          <Spacer minLength={0} />
          {add}
        </HStack>
      </VStack>
    );
  }

  const large = family !== 'systemMedium';
  // A ticked row keeps its place, so that a second tap cannot land on the next task.
  const row = (task: WidgetTask): ReactElement => {
    const ticked = isTicked(task);
    const tap = (): Pick<TodayProps, 'ticks'> => ({
      ticks: ticked
        ? ticks
        : ticks.concat({ id: task.id, at: Date.now(), asOf: Math.max(Date.now(), task.finishStamp) }),
    });
    const title = type(large ? 'body' : 'subheadline', ticked ? colours.muted : ink, large ? 2 : 1);
    return (
      <HStack key={task.id} spacing={0} modifiers={[frame({ maxHeight: large ? 60 : 44 })]}>
        <Button
          target={task.id}
          onPress={tap}
          modifiers={[buttonStyle('plain'), accessibilityLabel(ticked ? task.finishedLabel : task.finishLabel)]}
        >
          <ZStack modifiers={[frame({ minWidth: 44, maxWidth: 44, maxHeight: 60 }), contentShape(shapes.rectangle())]}>
            <Image
              systemName={ticked ? 'checkmark.circle.fill' : 'circle'}
              size={22}
              color={ticked ? colours.leaf : colours.outline}
            />
          </ZStack>
        </Button>
        <Link destination={task.link}>
          <HStack spacing={6}>
            <Text modifiers={title.concat(privacySensitive(), strikethrough({ isActive: ticked, pattern: 'solid' }))}>
              {task.title}
            </Text>
            <Spacer minLength={0} />
            {task.time ? <Text modifiers={type('caption', colours.muted, 1)}>{task.time}</Text> : null}
          </HStack>
        </Link>
      </HStack>
    );
  };
  const list = (
    <VStack alignment="leading" spacing={0} modifiers={[frame({ maxWidth: 10000, alignment: 'leading' })]}>
      {snapshot.tasks.length > 0 ? (
        snapshot.tasks.map(row)
      ) : (
        <Text modifiers={type('body', colours.muted, 4)}>{restful}</Text>
      )}
    </VStack>
  );
  const more = words.more ? <Text modifiers={type('caption', colours.muted, 1)}>{words.more}</Text> : null;

  return large ? (
    <VStack alignment="leading" spacing={8} modifiers={[fill].concat(page)}>
      <HStack spacing={12}>
        {ring}
        <VStack alignment="leading">
          <Text modifiers={type('headline', ink, 1)}>{words.today}</Text>
          {more}
        </VStack>
        <Spacer minLength={0} />
        {portrait(64)}
        {add}
      </HStack>
      {list}
    </VStack>
  ) : (
    <HStack spacing={8} modifiers={page}>
      <VStack spacing={2}>
        {ring}
        <HStack spacing={0}>
          {portrait(34)}
          {add}
        </HStack>
        {more}
      </VStack>
      {list}
    </HStack>
  );
}
