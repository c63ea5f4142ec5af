import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportPreview } from '@/components/importing/ImportPreview';
import { startImport } from '@/components/importing/startImport';
import { BackupProgress } from '@/components/settings/BackupProgress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Header } from '@/components/ui/Header';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { MAX_IMPORT_MB, MAX_IMPORT_TASKS } from '@/domain/importing/source';
import { useT } from '@/hooks/useT';
import { confirmImport, type PendingImport, useImport } from '@/store/importing/importing';

export default function Import(): ReactElement {
  const t = useT();
  const state = useImport();
  const navigation = useNavigation();
  const busy = state.stage === 'reading' || state.stage === 'saving';

  async function add(preview: PendingImport): Promise<void> {
    if ((await confirmImport(preview)) && navigation.isFocused()) goBack();
  }

  const dock = !busy && (
    <View style={styles.padded}>
      {state.stage === 'preview' && state.tasks.length > 0 ? (
        <Button
          testID="import-confirm"
          label={t('importing.confirm', { count: state.tasks.length })}
          onPress={() => add(state)}
        />
      ) : (
        <Button testID="import-tasks" kind="soft" label={t('importing.choose')} onPress={startImport} />
      )}
    </View>
  );
  return (
    <Screen header={<Header title={t('importing.title')} leave="back" />} dock={dock}>
      {state.stage === 'idle' && <EmptyState art="basket" title={t('importing.title')} body={t('importing.hint')} />}
      {busy && (
        <View style={styles.padded}>
          <BackupProgress stage={state.stage} fraction={state.fraction} />
        </View>
      )}
      {state.stage === 'preview' && <ImportPreview preview={state} />}
      {state.stage === 'refused' && (
        <Card style={styles.refusal}>
          <LiveText testID="import-result" role="alert">
            {t(`importing.refused.${state.fault.cause}`, {
              size: MAX_IMPORT_MB,
              limit: MAX_IMPORT_TASKS,
              row: 0,
              ...state.fault,
            })}
          </LiveText>
          <Text tone="muted">{t('importing.unchanged')}</Text>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  refusal: { marginHorizontal: SPACE.l },
});
