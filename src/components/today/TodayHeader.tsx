import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Bubble } from '@/components/companion/Bubble';
import { HeaderCompanion } from '@/components/companion/HeaderCompanion';
import { Errand } from '@/components/finds/Errand';
import { FindParcel } from '@/components/finds/FindParcel';
import { Bloom } from '@/components/rewards/Bloom';
import { useKeyboardOpen } from '@/components/ui/keyboard';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { CompanionId } from '@/constants/catalogue';
import { RADIUS, SPACE } from '@/constants/theme';
import { growthOf } from '@/domain/companion/growth';
import { useCompanion, useXp } from '@/hooks/useCompanion';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useActiveCompanion } from '@/store/records/recordStore';
import { useHeaderFolded } from '@/store/today/headerFold';

function XpMeter({ id }: { id: CompanionId }): ReactElement {
  return <Meter share={growthOf(useXp(id)).progress} colour={useColours().lilac} style={useStyles().meter} />;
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
      <XpMeter id={id} />
    </View>
  );
}

/** The top of Today's list. It has room for any line, so the rows hold still. */
export function TodayHeader(): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const short = useIsShort();
  const folded = useHeaderFolded();
  const compact = useKeyboardOpen() || short || narrow;
  return (
    <View style={[styles.header, compact && styles.compact]}>
      <View>
        <Errand>
          <HeaderCompanion unseen={folded} size={compact ? 68 : 104} />
        </Errand>
        <FindParcel style={styles.parcel} />
      </View>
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
  header: {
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
  parcel: { position: 'absolute', left: -SPACE.s, bottom: -SPACE.s },
  speech: { flexGrow: 1, justifyContent: 'center' },
  middle: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACE.xs, paddingRight: SPACE.xs },
  growth: { gap: 3, paddingBottom: SPACE.m, paddingHorizontal: 2 },
  meter: { height: 6, backgroundColor: colours.card },
}));
