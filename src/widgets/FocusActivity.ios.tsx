import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  privacySensitive,
  resizable,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Colours } from '@/constants/theme';

import type { FocusSnapshot } from './snapshot';

export interface FocusProps {
  focus: FocusSnapshot;
  light: Colours;
  dark: Colours;
  /** A file that the activity may read, or empty. */
  portrait: string;
}

/** Sent to the widget extension as text, under the same limits as `TodayWidget`. */
export function FocusActivity(
  props: FocusProps | Record<string, undefined>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const focus = props.focus;
  // The Dynamic Island is always black.
  const island = props.dark;
  const banner = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!focus || !island || !banner) return { banner: <Image systemName="leaf" /> };

  // It goes stale at the session's end, which is how it learns of that with the app closed.
  const over = environment.isStale === true && !focus.paused;
  const text = over ? focus.end : focus;
  const endsAt = focus.endsAt ?? 0;
  const span = { lower: new Date(endsAt - focus.plannedMs), upper: new Date(endsAt) };

  const portrait = (side: number): ReactElement =>
    props.portrait ? (
      <Image
        uiImage={props.portrait}
        modifiers={[resizable(), frame({ width: side, height: side }), accessibilityHidden(true)]}
      />
    ) : (
      <Image systemName="leaf.fill" size={side / 2} color={island.petal} />
    );

  const clock = (size: number, colours: Colours): ReactElement => {
    if (over) return <Image systemName="checkmark.circle.fill" size={size} color={colours.leaf} />;
    const look = [
      font({ size: size, design: 'rounded', weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(focus.paused ? colours.muted : colours.accent),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.6),
      // A timer's text takes all the width that it is offered.
      frame({ width: size * 3.2, alignment: 'trailing' }),
    ];
    return focus.paused ? (
      <Text modifiers={look}>{focus.paused.text}</Text>
    ) : (
      <Text timerInterval={span} countsDown modifiers={look} />
    );
  };

  const words = (colours: Colours): ReactElement => (
    <VStack alignment="leading" spacing={2}>
      <Text
        modifiers={[
          font({ textStyle: 'headline', design: 'rounded' }),
          foregroundStyle(colours.text),
          lineLimit(1),
          privacySensitive(),
        ]}
      >
        {text.title}
      </Text>
      <Text
        modifiers={[font({ textStyle: 'footnote', design: 'rounded' }), foregroundStyle(colours.muted), lineLimit(2)]}
      >
        {text.body}
      </Text>
    </VStack>
  );

  const bar = (colours: Colours): ReactElement => {
    const look = [tint(colours.accent), labelsHidden(), accessibilityHidden(true)];
    return focus.paused ? (
      <ProgressView value={1 - focus.paused.share} modifiers={look} />
    ) : (
      <ProgressView timerInterval={span} countsDown={false} modifiers={look} />
    );
  };

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), activityBackgroundTint(banner.ground)]}>
        <HStack spacing={12}>
          {portrait(52)}
          {words(banner)}
          <Spacer minLength={0} />
          {clock(30, banner)}
        </HStack>
        {bar(banner)}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 8 })]}>
        {portrait(36)}
        {clock(24, island)}
      </HStack>
    ),
    compactLeading: portrait(24),
    compactTrailing: clock(14, island),
    minimal: portrait(22),
    expandedLeading: portrait(48),
    expandedTrailing: clock(28, island),
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {words(island)}
        {bar(island)}
      </VStack>
    ),
  };
}
