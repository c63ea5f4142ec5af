import { useState, type ReactElement } from 'react';

import { CompanionSwitcher } from '@/components/companion/CompanionSwitcher';
import { GrowthCard } from '@/components/companion/GrowthCard';
import { OutfitsDrawer } from '@/components/companion/OutfitsDrawer';
import { Playground } from '@/components/companion/Playground';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { useActiveCompanion } from '@/store/records/recordStore';

export default function Companion(): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  const [dressing, setDressing] = useState(false);
  return (
    <Screen header={<Header title={t('common.tabs.companion')} />}>
      {/* The key scrolls back up to a newly chosen companion. */}
      <Scroll key={look.id}>
        <Playground look={look}>
          <Button
            testID="open-outfits"
            kind="soft"
            icon="shirt-outline"
            label={t('companion.outfits')}
            onPress={() => setDressing(true)}
          />
        </Playground>
        <GrowthCard look={look} />
        <CompanionSwitcher />
      </Scroll>
      {dressing && <OutfitsDrawer look={look} onClose={() => setDressing(false)} />}
    </Screen>
  );
}
