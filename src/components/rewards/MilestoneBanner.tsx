import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CompanionArt } from '@/components/companion/CompanionArt';
import { Art } from '@/components/ui/Art';
import { Text } from '@/components/ui/Text';
import { type Stage, STAGES } from '@/constants/catalogue';
import { BLOSSOM_ART } from '@/constants/finds/art';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Milestone } from '@/domain/rewards/milestones';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useActiveCompanion } from '@/store/records/recordStore';

import { SpringIn } from './SpringIn';

const PORTRAIT = 64;

function Banner({
  testID,
  heading,
  line,
  children,
}: {
  testID: string;
  heading: string;
  line: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.banner}>
      {children}
      <View style={styles.words}>
        <Text variant="strong" tone="accent" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {heading}
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={1.2}>
          {line}
        </Text>
      </View>
    </View>
  );
}

function StageBanner({ stage }: { stage: Exclude<Stage, 'baby'> }): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  const before = STAGES[STAGES.indexOf(stage) - 1];
  return (
    <Banner
      testID="stage-banner"
      heading={t('album.stage.heading', { name: look.name })}
      line={t(`album.stage.${stage}`)}
    >
      <SpringIn from={<CompanionArt look={{ ...look, stage: before }} size={PORTRAIT} />}>
        <CompanionArt look={{ ...look, stage }} mood="glad" size={PORTRAIT} />
      </SpringIn>
    </Banner>
  );
}

/** The picture of a new stage or a proud moment. It rides in the toast, so it needs no answer and blocks nothing. */
export function MilestoneBanner({ milestones }: { milestones: Milestone[] }): ReactElement | null {
  const t = useT();
  const grown = milestones.findLast((milestone) => milestone.kind === 'stage');
  if (grown) return <StageBanner stage={grown.stage} />;
  if (!milestones.some(({ kind }) => kind === 'proud')) return null;
  return (
    <Banner testID="proud-banner" heading={t('album.proud.heading')} line={t('album.proud.onTree')}>
      <SpringIn>
        <Art source={BLOSSOM_ART[0]} size={44} />
      </SpringIn>
    </Banner>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    marginLeft: -SPACE.s,
    marginBottom: SPACE.xs,
    padding: SPACE.s,
    borderRadius: RADIUS.m,
    backgroundColor: colours.accentSoft,
  },
  words: { flex: 1 },
}));
