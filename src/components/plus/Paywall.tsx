import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useT';
import { restorePlus } from '@/store/plus/plus';
import { usePlus } from '@/store/records/recordStore';

import { Benefits, type Benefit } from './Benefits';
import { Membership } from './Membership';
import { Plans } from './Plans';
import { Preview } from './Preview';

interface Props {
  /** What the tapped lock stood for. It names the heading and leads the list. */
  benefit?: Benefit;
  onUnlocked?(): void;
}

/** A whole screen: the offer, or for a subscriber the plan that is running. */
export function Paywall({ benefit, onUnlocked }: Props): ReactElement {
  const t = useT();
  const plus = usePlus();
  return (
    <Screen testID="paywall" header={<Header title={t('plus.title')} leave="close" />}>
      <Scroll>
        <Preview headline={benefit ? t(`plus.headlines.${benefit}`) : t('plus.headline')} />
        {plus ? <Membership /> : <Plans onSubscribed={onUnlocked} />}
        <Text testID="plus-no-charge" variant="detail" tone="muted" centred>
          {t('plus.noCharge')}
        </Text>
        <Benefits first={benefit} />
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
