import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pop } from '@/components/rewards/Pop';
import { useTarget } from '@/components/rewards/targets';
import { useCompanion } from '@/hooks/useCompanion';
import { useActiveCompanion } from '@/store/records/recordStore';
import { useCelebration } from '@/store/rewards/celebration';

import { CompanionArt } from './CompanionArt';

/** The active companion, glad after each finish. Both faces stay loaded, so that the change never flickers. */
export function HeaderCompanion({ size, testID }: { size: number; testID: string }): ReactElement {
  const look = useCompanion(useActiveCompanion());
  const glad = useCelebration(({ celebration }) => celebration !== null);
  const target = useTarget('companion');
  return (
    <Pop swell={0.22} style={styles.rooted}>
      <View ref={target} testID={testID} accessible role="img" aria-label={look.label}>
        <View style={glad && styles.unseen}>
          <CompanionArt look={look} size={size} />
        </View>
        <View testID={glad ? 'companion-glad' : undefined} style={[StyleSheet.absoluteFill, !glad && styles.unseen]}>
          <CompanionArt look={look} mood="glad" size={size} />
        </View>
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({ rooted: { transformOrigin: 'bottom' }, unseen: { opacity: 0 } });
