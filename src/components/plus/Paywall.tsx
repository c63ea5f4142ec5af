import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useT';
import { restorePlus } from '@/store/plus/plus';
import { usePlus } from '@/store/records/recordStore';

import { Benefits } from './Benefits';
import { Membership } from './Membership';
import { Plans } from './Plans';
import { Preview } from './Preview';

/** A whole screen: the offer, or for a subscriber the plan that is running. */
export function Paywall({ onUnlocked }: { onUnlocked?(): void }): ReactElement {
  const t = useT();
  const plus = usePlus();
  return (
    <Screen testID="paywall" header={<Header title={t('plus.title')} leave="close" />}>
      <Scroll>
        <Preview />
        {plus ? <Membership /> : <Plans onSubscribed={onUnlocked} />}
        <Text testID="plus-no-charge" variant="detail" tone="muted" centred>
          {t('plus.noCharge')}
        </Text>
        <Benefits />
        <Text variant="detail" tone="muted" centred>
          {t('plus.alwaysFree')}
        </Text>
        <Text variant="detail" tone="muted" centred>
          {t('plus.nothingLost')}
        </Text>
        <Button
          testID="plus-restore"
          kind="soft"
          label={t('plus.restore')}
          onPress={async () => (await restorePlus()) && !plus && onUnlocked?.()}
        />
      </Scroll>
    </Screen>
  );
}
