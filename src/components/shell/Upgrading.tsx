import { hide } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { LIGHT, SPACE } from '@/constants/theme';
import { useRecords } from '@/store/records/recordStore';
import { followLocale } from '@/store/ui/locale';

import { ErrorScreen } from './ErrorScreen';
import { ThemeProvider } from './ThemeProvider';

/** Takes over from the splash while stored data is upgraded, which for a long history takes some seconds. */
export function Upgrading(): ReactElement | null {
  const { t } = useTranslation();
  const percent = useRecords(({ upgrading }) => upgrading);
  const shown = percent !== null;
  useEffect(() => {
    if (shown) void followLocale().then(hide);
  }, [shown]);
  if (!shown) return null;
  return (
    <ThemeProvider>
      <ErrorScreen title={t('backup.upgrading.title')} body={t('backup.upgrading.body')}>
        <Meter
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuenow={percent}
          share={percent / 100}
          colour={LIGHT.leaf}
          style={styles.meter}
        />
      </ErrorScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ meter: { width: 200, marginTop: SPACE.l } });
