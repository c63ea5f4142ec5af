import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Press } from '@/components/ui/Press';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { notYetSteps, type Suggestions } from '@/domain/starters/suggestions';
import { addSteps } from '@/domain/tasks/steps';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { speak } from '@/services/platform/screenReader';
import { dispatch, useRecords } from '@/store/records/recordStore';
import { findSuggestions } from '@/store/starters/suggestions';

interface Props {
  taskId: string;
  /** It is offered while the task has fewer steps than this. */
  offeredBelow: number;
}

/** Tiny steps to choose from, for when none comes to mind. */
export function HelpMeStart({ taskId, offeredBelow }: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const view = useRecords(({ data }) => taskView(data.groups, taskId));
  const [offer, setOffer] = useState<Suggestions | 'looking' | null>(null);
  if (!view) return null;

  const left = offer && offer !== 'looking' ? notYetSteps(view, offer.steps) : [];
  if (!offer || offer === 'looking' || left.length === 0) {
    const look = (): void => {
      setOffer('looking');
      void findSuggestions(view).then(setOffer);
    };
    return view.steps.length < offeredBelow ? (
      <Button
        testID="suggest-steps"
        kind="soft"
        icon="bulb-outline"
        label={t(offer === 'looking' ? 'common.loading' : 'detail.help.title')}
        onPress={look}
      />
    ) : null;
  }

  function add(titles: string[]): void {
    dispatch((context) => addSteps(context, taskId, titles));
    speak(t('tasks.said.stepsAdded'));
  }
  return (
    <View testID="suggestions" style={styles.box}>
      <LiveText role="status" variant="detail" tone="muted" style={styles.intro}>
        {offer.from ? t('detail.help.from', { title: offer.from }) : t('detail.help.pick')}
      </LiveText>
      {left.map((title) => (
        <Press
          key={title}
          testID="suggested-step"
          accessibilityHint={t('detail.steps.submit')}
          onPress={() => add([title])}
          style={styles.step}
        >
          <Icon name="add-circle-outline" size={22} tone="accent" />
          <Text style={styles.words}>{title}</Text>
        </Press>
      ))}
      <SideBySide>
        <Button testID="suggested-all" kind="soft" label={t('detail.help.all')} onPress={() => add(left)} />
        <Button testID="suggested-close" kind="quiet" label={t('common.close')} onPress={() => setOffer(null)} />
      </SideBySide>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { padding: SPACE.s, borderRadius: RADIUS.m, backgroundColor: colours.sunken },
  intro: { padding: SPACE.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: SIZE.target, padding: SPACE.xs },
  words: { flex: 1 },
}));
