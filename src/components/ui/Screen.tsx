import { useNavigation } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { ScrollerContext } from '@/hooks/useReveal';
import { themedStyles } from '@/hooks/useTheme';

import { KeyboardAvoidingView, KeyboardAwareScrollView, useKeyboardHeight } from './keyboard';
import { StorageBanner } from './StorageBanner';
import { Toast } from './Toast';

const ROOM_FOR_A_HINT = 72;

interface Props {
  testID?: string;
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. The toast never covers it. */
  dock?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, a readable width, the keyboard and the toast. */
export function Screen({ testID, header, dock, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabs = useNavigation().getState()?.type === 'tab';
  const inset = aboveTabs ? 0 : bottom;
  return (
    <View
      testID={testID}
      role="main"
      style={[styles.screen, { paddingTop: top, paddingBottom: inset, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <StorageBanner />
        <View style={styles.body}>
          {children}
          <Toast />
        </View>
        {dock}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content: a padded column of cards, with room at its end for the toast. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const scroller = useAnimatedRef<ScrollView>();
  // The screen already makes room for the keyboard, so this only has to bring the field into view.
  const keyboardHeight = useKeyboardHeight();
  return (
    <KeyboardAwareScrollView
      ref={scroller as Ref<never>}
      bottomOffset={ROOM_FOR_A_HINT}
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scroll}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  column: { flex: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  body: { flex: 1 },
  scroll: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SIZE.toast, gap: SPACE.m },
}));
