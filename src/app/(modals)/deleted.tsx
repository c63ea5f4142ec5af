import type { ReactElement } from 'react';

import { DeletedList } from '@/components/deleted/DeletedList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/hooks/useT';

export default function RecentlyDeleted(): ReactElement {
  const t = useT();
  return (
    <Screen testID="deleted" header={<Header title={t('deleted.title')} leave="back" />}>
      <DeletedList />
    </Screen>
  );
}
