import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';

export function AlbumLink(): ReactElement {
  const t = useT();
  return (
    <Card>
      <Row
        testID="open-album"
        icon="book-outline"
        tint="honey"
        title={t('album.title')}
        subtitle={t('album.holds')}
        onPress={() => router.push('/album')}
      />
    </Card>
  );
}
