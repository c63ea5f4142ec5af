import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Text } from '@/components/ui/Text';
import { SPOT_ART } from '@/constants/art';
import { RADIUS, SPACE } from '@/constants/theme';
import { balanceOf } from '@/domain/rewards/totals';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { useActiveCompanion, useRecords } from '@/store/records/recordStore';

import { Pop } from './Pop';
import { useTarget } from './targets';

const LOOKS = {
  xp: { art: SPOT_ART.xp, tint: 'lilac' },
  coins: { art: SPOT_ART.coin, tint: 'honey' },
} as const;

interface Props {
  testID: string;
  small?: boolean;
}

type CounterProps = Props & { of: keyof typeof LOOKS };

function useTotal(of: CounterProps['of']): number {
  const companionId = useActiveCompanion();
  return useRecords(({ data: { totals } }) => (of === 'xp' ? (totals.xp[companionId] ?? 0) : balanceOf(totals)));
}

function Counter({ of, testID, small }: CounterProps): ReactElement {
  const t = useT();
  const { art, tint } = LOOKS[of];
  const backgroundColor = useColours()[`${tint}Soft`];
  const target = useTarget(of);
  const count = useTotal(of);
  return (
    <View
      ref={target}
      accessible
      role="img"
      aria-label={t(`common.${of}`, { count })}
      style={[styles.pill, small && styles.small, { backgroundColor }]}
    >
      <Art source={art} size={small ? 14 : 20} />
      <Text testID={testID} variant={small ? 'tiny' : 'label'} tone={tint} maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </View>
  );
}

export function CoinCounter(props: Props): ReactElement {
  return (
    <Pop swell={0.12}>
      <Counter {...props} of="coins" />
    </Pop>
  );
}

export function XpCounter(props: Props): ReactElement {
  return (
    <Pop swell={0.12}>
      <Counter {...props} of="xp" />
    </Pop>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADIUS.round,
  },
  small: { paddingVertical: 2, paddingLeft: SPACE.xs, paddingRight: SPACE.s },
});
