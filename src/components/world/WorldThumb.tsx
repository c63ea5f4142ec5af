import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Art } from '@/components/ui/Art';
import { WORLD_ART } from '@/constants/art';
import type { WorldId } from '@/constants/catalogue';
import { RADIUS } from '@/constants/theme';

export function WorldThumb({ id, size }: { id: WorldId; size: number }): ReactElement {
  return <Art source={WORLD_ART[id]} size={size} style={styles.thumb} />;
}

const styles = StyleSheet.create({ thumb: { borderRadius: RADIUS.m, overflow: 'hidden' } });
