import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { BackgroundServices } from '@/components/shell/BackgroundServices';
import { ScreenStack, StackScreen } from '@/components/shell/ScreenStack';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { useRollover } from '@/hooks/root/useRollover';
import { openApp, useStartUp } from '@/hooks/root/useStartUp';
import { memoizeLookups, TranslationContext } from '@/hooks/useT';
import { recordStore, useRecords, useSetting } from '@/store/records/recordStore';

const BACKGROUND_AFTER_MS = 400;

export const unstable_settings = { anchor: '(tabs)' };

function Routes(): ReactElement {
  const onboarded = useSetting('onboarded');
  const [settled, setSettled] = useState(false);
  useRollover();
  useEffect(() => {
    // Reminders, widgets and sync must see every open task, and a browser tab that is never painted must get here too.
    const timer = setTimeout(() => recordStore.open().then(setSettled), BACKGROUND_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ScreenStack>
        <Stack.Protected guard={onboarded}>
          <StackScreen name="(tabs)" />
          <StackScreen name="(modals)/task/[id]" />
          <StackScreen name="(modals)/settings" />
          <StackScreen name="(modals)/shop" />
          <StackScreen name="(modals)/insights" />
          <StackScreen name="(modals)/plus" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <StackScreen name="(onboarding)/welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </ScreenStack>
      {settled && <BackgroundServices />}
    </>
  );
}

function Opened(): ReactElement {
  const { t } = useTranslation();
  const status = useRecords((state) => state.status);
  if (status === 'ready')
    return (
      <TranslationContext value={memoizeLookups(t)}>
        <Routes />
      </TranslationContext>
    );
  return status === 'newerFormat' ? (
    <ErrorScreen title={t('common.trouble.newerTitle')} body={t('common.trouble.newerBody')} />
  ) : (
    <ErrorScreen
      title={t('common.trouble.unreadableTitle')}
      body={t('common.trouble.unreadableBody')}
      action={{ label: t('common.tryAgain'), run: openApp }}
    />
  );
}

export default function RootLayout(): ReactElement | null {
  if (!useStartUp()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <Opened />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <ErrorScreen
        title={t('common.trouble.crashTitle')}
        body={t('common.trouble.crashBody')}
        action={{ label: t('common.tryAgain'), run: retry }}
      />
    </ThemeProvider>
  );
}
