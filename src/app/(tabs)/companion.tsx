import type { ReactElement } from 'react';

import { AlbumLink } from '@/components/album/AlbumLink';
import { CompanionSwitcher } from '@/components/companion/CompanionSwitcher';
import { GrowthCard } from '@/components/companion/GrowthCard';
import { Playground } from '@/components/companion/Playground';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { useActiveCompanion } from '@/store/records/recordStore';

export default function Companion(): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  return (
    <Screen header={<Header title={t('common.tabs.companion')} />}>
      {/* The key scrolls back up to a newly chosen companion. */}
      <Scroll key={look.id}>
        <Playground look={look} />
        <AlbumLink />
        <GrowthCard look={look} />
        <CompanionSwitcher />
      </Scroll>
    </Screen>
  );
}
