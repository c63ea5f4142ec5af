import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BackgroundServices } from '@/components/shell/BackgroundServices';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { Upgrading } from '@/components/shell/Upgrading';
import { LaterSheet } from '@/components/tasks/LaterSheet';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { openApp, useStartUp } from '@/hooks/root/useStartUp';
import { memoizeLookups, TranslationContext } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { useRecords, useSetting } from '@/store/records/recordStore';

export const unstable_settings = { anchor: '(tabs)' };

function Routes(): ReactElement {
  const onboarded = useSetting('onboarded');
  const { ground } = useColours();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true, contentStyle: { backgroundColor: ground } }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(modals)/task/[id]" />
          <Stack.Screen name="(modals)/settings" />
          <Stack.Screen name="(modals)/one-thing" />
          <Stack.Screen name="(modals)/lighten" />
          <Stack.Screen name="(modals)/still-around" />
          <Stack.Screen name="(modals)/search" />
          <Stack.Screen name="(modals)/import" />
          <Stack.Screen name="(modals)/deleted" />
          <Stack.Screen name="(modals)/album" />

          <Stack.Screen name="(modals)/shop" />
          <Stack.Screen name="(modals)/insights" />
          <Stack.Screen name="(modals)/plus" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="(onboarding)/welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <LaterSheet />
      <BackgroundServices />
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

export default function RootLayout(): ReactElement {
  if (!useStartUp()) return <Upgrading />;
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
