import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupCard } from '@/components/settings/BackupCard';
import { CategoriesSection } from '@/components/settings/CategoriesSection';
import { PlusSection } from '@/components/settings/PlusSection';
import { DaySection, LookSection } from '@/components/settings/PreferenceSections';
import { RemindersSection } from '@/components/settings/RemindersSection';
import { SyncSection } from '@/components/settings/SyncSection';
import { TasksSection } from '@/components/settings/TasksSection';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DebugCard } from '@/debug/DebugCard';
import { useT } from '@/hooks/useT';

export default function Settings(): ReactElement {
  const t = useT();
  return (
    <Screen testID="settings" header={<Header title={t('settings.title')} leave="back" />}>
      <Scroll>
        <DaySection />
        <LookSection />
        <RemindersSection />
        <CategoriesSection />
        <TasksSection />
        <PlusSection />
        <SyncSection />
        <BackupCard />
        <DebugCard />
        <View>
          <Text variant="label" tone="muted" centred>
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
          <Text variant="detail" tone="muted" centred>
            {t('settings.promise')}
          </Text>
        </View>
      </Scroll>
    </Screen>
  );
}
