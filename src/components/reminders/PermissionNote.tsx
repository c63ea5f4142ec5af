import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { RADIUS, SPACE } from '@/constants/theme';
import { useReveal } from '@/hooks/useReveal';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { askPermission, useReminderState, type DeliveryProblem } from '@/store/reminders/reminders';

interface Props {
  testID: string;
  problem: DeliveryProblem;
  text: string;
  /** Scrolls it into sight. */
  reveal?: boolean;
  onDismiss?(): void;
}

/** Says why a notification would not arrive, or not on time, with the way to mend it where there is one. */
export function PermissionNote({ testID, problem, text, reveal = false, onDismiss }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const service = useReminderState((state) => state.service);
  const revealing = useReveal(reveal);
  return (
    <View {...revealing} style={styles.note}>
      <View style={styles.line}>
        <LiveText testID={testID} role="status" variant="detail" style={styles.words}>
          {text}
        </LiveText>
        {onDismiss && (
          <IconButton testID={`${testID}-dismiss`} icon="close" label={t('common.close')} onPress={onDismiss} />
        )}
      </View>
      {problem === 'undetermined' ? (
        <Button testID={`${testID}-allow`} kind="soft" label={t('reminders.allow')} onPress={askPermission} />
      ) : (
        service.openSettings && (
          <Button
            testID={`${testID}-settings`}
            kind="soft"
            label={t('reminders.openSettings')}
            onPress={() => service.openSettings?.(problem === 'late' ? 'alarms' : 'notifications')}
          />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: { backgroundColor: colours.sunken, borderRadius: RADIUS.m, padding: SPACE.m, gap: SPACE.s },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
}));
