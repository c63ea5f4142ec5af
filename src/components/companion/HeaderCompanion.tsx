import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pop } from '@/components/rewards/Pop';
import { useTarget } from '@/components/rewards/targets';
import { Press } from '@/components/ui/Press';
import type { Mood } from '@/constants/art';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { useRemark } from '@/store/companion/speech';
import { useActiveCompanion } from '@/store/records/recordStore';
import { useCelebration } from '@/store/rewards/celebration';

import { CompanionArt } from './CompanionArt';
import { LivingCompanion } from './LivingCompanion';
import { useReaction } from './useReaction';

const MOODS: Mood[] = ['calm', 'glad'];

const useGlad = (): boolean => useCelebration(({ celebration }) => celebration !== null);

/** The active companion in a screen's strip, glad after each finish. */
export function StripCompanion({ size }: { size: number }): ReactElement {
  const look = useCompanion(useActiveCompanion());
  const target = useTarget('companion');
  return (
    <Pop swell={0.22} style={styles.rooted}>
      <View ref={target} testID="strip-companion" accessible role="img" aria-label={look.label}>
        <CompanionArt look={look} moods={MOODS} mood={useGlad() ? 'glad' : 'calm'} size={size} />
      </View>
    </Pop>
  );
}

/** The same, large and alive. It answers a tap. */
export function HeaderCompanion({ size, unseen }: { size: number; unseen?: boolean }): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  const target = useTarget('companion');
  const [happy, react] = useReaction();
  return (
    <Pop swell={0.22} style={styles.rooted}>
      <Press
        ref={target}
        testID="companion"
        repeatable
        aria-label={look.label}
        accessibilityHint={t('companion.pet', { name: look.name })}
        pressedStyle={null}
        onPress={() => useRemark.setState({ remark: react('petted') })}
      >
        <LivingCompanion look={look} size={size} happy={happy} glad={useGlad()} unseen={unseen} />
      </Press>
    </Pop>
  );
}

const styles = StyleSheet.create({ rooted: { transformOrigin: 'bottom' } });
