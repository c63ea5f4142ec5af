import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { dayOfBucket, type Bucket } from '@/domain/tasks/tasks';
import type { Candidate } from '@/domain/today/lighten';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { readNow } from '@/store/time/clock';
import { lightenToday } from '@/store/today/todayActions';

/** Where the tasks that are not kept can be sent. */
export function LightenActions({ candidates }: { candidates: Candidate[] }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const kept = candidates.filter((candidate) => candidate.kept).length;
  const count = candidates.length - kept;
  const summary = count > 0 ? t('today.lighten.send', { kept, count }) : t('today.lighten.allKept');

  function sendTo(bucket: Bucket): void {
    goBack();
    lightenToday(candidates, dayOfBucket(bucket, readNow().day));
  }

  return (
    <View role="group" aria-label={summary} style={styles.dock}>
      <Text testID="lighten-summary" variant="label" centred>
        {summary}
      </Text>
      <View style={styles.buttons}>
        {(['tomorrow', 'someday'] as const).map((bucket) => (
          <Button
            key={bucket}
            testID={`lighten-${bucket}`}
            kind={bucket === 'tomorrow' ? 'primary' : 'soft'}
            label={t(`common.${bucket}`)}
            disabled={count === 0}
            onPress={() => sendTo(bucket)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dock: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  buttons: { flexDirection: 'row', gap: SPACE.s },
  button: { flex: 1 },
}));
