import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Meter } from '@/components/ui/Meter';
import { NameDialog } from '@/components/ui/NameDialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { growthOf, STAGE_XP } from '@/domain/companion/growth';
import { changeCompanion } from '@/domain/profile/profile';
import { useXp, type CompanionLook } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { dispatch, useRecords } from '@/store/records/recordStore';

export function GrowthCard({ look: { id, name } }: { look: CompanionLook }): ReactElement {
  const t = useT();
  const { lilac } = useColours();
  const [renaming, setRenaming] = useState(false);
  const xp = useXp(id);
  const fed = useRecords(({ data }) => data.totals.fed[id] ?? 0);
  const { stage, next, progress } = growthOf(xp);
  const ahead = next
    ? t('companion.toNext', { count: STAGE_XP[next] - xp, stage: t(`common.stages.${next}`) })
    : t('companion.fullyGrown');

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text testID="companion-nickname" role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          <Text testID="companion-stage" variant="label" tone="lilac">
            {t(`common.stages.${stage}`)}
          </Text>
        </View>
        <IconButton
          testID="rename-companion"
          icon="pencil"
          size={20}
          label={t('companion.rename')}
          onPress={() => setRenaming(true)}
        />
      </View>
      <Meter
        accessible
        role="progressbar"
        aria-label={t('companion.growth')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(progress * 100)}
        aria-valuetext={ahead}
        share={progress}
        colour={lilac}
      />
      <View style={styles.figures}>
        <Text testID="companion-xp" variant="label" tone="lilac">
          {t('common.xp', { count: xp })}
        </Text>
        <Text variant="detail" tone="muted">
          {ahead}
        </Text>
      </View>
      <Row
        testID="companion-fed"
        icon="nutrition-outline"
        tint="leaf"
        title={t('companion.fed', { count: fed })}
        subtitle={t('companion.fedHow')}
      />
      {renaming && (
        <NameDialog
          title={t('companion.rename')}
          initial={name}
          limit={TEXT_LIMITS.nickname}
          onSave={(nickname) => dispatch((context) => changeCompanion(context, id, { nickname }))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
