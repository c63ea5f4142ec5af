import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Card } from '@/components/ui/Card';
import { PlusBadge } from '@/components/ui/PlusBadge';
import { Row } from '@/components/ui/Row';
import { usePlusUntil } from '@/hooks/usePlusUntil';
import { useT } from '@/hooks/useT';
import { usePlus } from '@/store/records/recordStore';

export function PlusSection(): ReactElement {
  const t = useT();
  const plus = usePlus();
  const until = usePlusUntil();
  return (
    <Card title={t('plus.title')}>
      <Row
        testID="manage-plus"
        icon="sparkles-outline"
        tint="honey"
        title={t('settings.manage')}
        subtitle={plus ? until : t('settings.free')}
        onPress={() => openPlus()}
      />
      <Row
        testID="settings-insights"
        icon="bar-chart-outline"
        title={t('insights.title')}
        subtitle={t('settings.insightsBody')}
        end={plus ? undefined : <PlusBadge />}
        onPress={() => router.navigate('/insights')}
      />
    </Card>
  );
}
