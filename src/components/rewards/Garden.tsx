import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useKeyboardOpen } from '@/components/ui/keyboard';
import { Text } from '@/components/ui/Text';
import type { CompanionId } from '@/constants/catalogue';
import { RADIUS, SPACE } from '@/constants/theme';
import { growthOf } from '@/domain/growth';
import { useCompanion, useXp } from '@/hooks/useCompanion';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useActiveCompanion } from '@/store/app';

import { Bloom } from './Bloom';
import { Bubble } from './Bubble';
import { FedCompanion } from './FedCompanion';

function Fill({ id }: { id: CompanionId }): ReactElement {
  return <View style={[useStyles().fill, { width: `${100 * growthOf(useXp(id)).progress}%` }]} />;
}

function Growth(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { id, name, stage } = useCompanion(useActiveCompanion());
  return (
    <View aria-hidden style={styles.growth}>
      <Text variant="tiny" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t('rewards.nameAndStage', { name, stage: t(`common.stages.${stage}`) })}
      </Text>
      <View style={styles.track}>
        <Fill id={id} />
      </View>
    </View>
  );
}

/** The top of Today. It never scrolls away, so every reward is seen, and it has room for any line, so the list holds still. */
export function Garden(): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const short = useIsShort();
  const compact = useKeyboardOpen() || short || narrow;
  return (
    <View style={[styles.garden, compact && styles.compact]}>
      <FedCompanion testID="companion" size={compact ? 68 : 104} />
      <View style={styles.middle}>
        <View style={styles.speech}>
          <Bubble />
        </View>
        {!compact && <Growth />}
      </View>
      <Bloom size={compact ? 60 : 78} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  garden: {
    minHeight: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.accentSoft,
  },
  compact: { minHeight: 78, marginBottom: SPACE.xs },
  speech: { flexGrow: 1, justifyContent: 'center' },
  middle: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACE.xs, paddingRight: SPACE.xs },
  growth: { gap: 3, paddingBottom: SPACE.m, paddingHorizontal: 2 },
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colours.card },
  fill: { height: 6, minWidth: 6, borderRadius: RADIUS.round, backgroundColor: colours.lilac },
}));
