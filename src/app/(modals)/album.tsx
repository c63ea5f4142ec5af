import type { ReactElement } from 'react';

import { Album } from '@/components/album/Album';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/hooks/useT';

export default function AlbumScreen(): ReactElement {
  const t = useT();
  return (
    <Screen testID="album" header={<Header title={t('album.title')} leave="back" />}>
      <Album />
    </Screen>
  );
}
