import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { RADIUS, SPACE } from '@/constants/theme';
import { useReveal } from '@/hooks/useReveal';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { askPermission, type DeliveryProblem, useReminderState } from '@/store/reminders/reminders';

interface Props {
  testID: string;
  problem: DeliveryProblem;
  text: string;
  /** Scrolls it into sight. */
  reveal?: boolean;
}

/** Says why a notification would not arrive, or not on time, with the way to mend it where there is one. */
export function PermissionNote({ testID, problem, text, reveal = false }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const service = useReminderState((state) => state.service);
  const revealing = useReveal(reveal);
  return (
    <View {...revealing} style={styles.note}>
      <LiveText testID={testID} role="status" variant="detail">
        {text}
      </LiveText>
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
}));
