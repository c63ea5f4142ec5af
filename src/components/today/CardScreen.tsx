import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { HeaderCompanion } from '@/components/companion/HeaderCompanion';
import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { speak } from '@/services/platform/screenReader';

interface Props {
  title: string;
  /** The companion's line. */
  says: string;
  /** Undefined once no task is left. */
  taskTitle: string | undefined;
  whenEmpty: { title: string; says: string };
  /** The buttons under the card. */
  actions: ReactNode;
  children: ReactNode;
}

/** A screen with nothing on it but the companion and one task's card. */
export function CardScreen({ title, says, taskTitle, whenEmpty, actions, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const short = useIsShort();
  const empty = taskTitle === undefined;

  // The focus stays on the button that changed the card, so the new card has to be spoken.
  const showing = taskTitle ?? whenEmpty.title;
  const spoken = useRef(showing);
  useEffect(() => {
    if (spoken.current !== showing) speak(showing);
    spoken.current = showing;
  }, [showing]);

  const header = (
    <Header title={title} leave="close">
      <RewardStrip withCompanion={false} />
    </Header>
  );
  const dock = (
    <View style={styles.dock}>
      {empty ? <Button testID="card-leave" label={t('common.trouble.goHome')} onPress={goBack} /> : actions}
    </View>
  );
  return (
    <RewardStage>
      <Screen header={header} dock={dock}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={short ? styles.beside : styles.above}>
            <View style={styles.bubble}>
              <Text testID="card-bubble" variant="label" centred={!short}>
                {empty ? whenEmpty.says : says}
              </Text>
            </View>
            <HeaderCompanion size={short ? 72 : 148} />
          </View>
          {empty ? (
            <Text testID="empty-state" variant="heading" centred style={styles.empty}>
              {whenEmpty.title}
            </Text>
          ) : (
            children
          )}
        </ScrollView>
      </Screen>
    </RewardStage>
  );
}

const useStyles = themedStyles((colours) => ({
  content: { paddingBottom: SIZE.toast },
  above: { alignItems: 'center', paddingTop: SPACE.l, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.xl },
  beside: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingBottom: SPACE.xs,
    paddingHorizontal: SPACE.l,
  },
  bubble: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.l,
    backgroundColor: colours.accentSoft,
  },
  empty: { padding: SPACE.xl },
  dock: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));
