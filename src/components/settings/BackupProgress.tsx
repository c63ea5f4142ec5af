import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles, useColours } from '@/hooks/useTheme';
import type { Progress } from '@/store/backup/backup';

export function BackupProgress({ stage, fraction }: Progress): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { accent } = useColours();
  const label = t(`backup.stages.${stage}`);
  const percent = fraction === undefined ? undefined : Math.round(100 * fraction);
  return (
    <View
      accessible
      testID="backup-progress"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.box}
    >
      <ActivityIndicator aria-hidden color={accent} />
      <View style={styles.words}>
        <Text variant="detail">{label}</Text>
        {percent !== undefined && <View style={[styles.bar, { width: `${percent}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.sunken,
  },
  words: { flex: 1, gap: SPACE.xs },
  bar: { height: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colours.accent },
}));
