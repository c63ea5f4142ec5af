import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useT';
import { toggleSection, useListView } from '@/store/lists/listView';

import { Offer, OFFER_BUTTON } from './Offer';

/** Stands in front of a long Still around. It says nothing of time away, or of how many tasks there are. */
export function Welcome(): ReactElement {
  const t = useT();
  const open = useListView(({ openSections }) => openSections.stillAround ?? false);
  return (
    <Offer testID="welcome" art="teacup" title={t('today.welcome.title')} body={t('today.welcome.body')}>
      <Button
        testID="open-review"
        kind="soft"
        label={t('today.welcome.review')}
        onPress={() => router.navigate('/still-around')}
        style={OFFER_BUTTON}
      />
      <Button
        testID="fold-stillAround"
        kind="quiet"
        aria-expanded={open}
        label={t(open ? 'today.welcome.hide' : 'today.welcome.show')}
        onPress={() => toggleSection('stillAround')}
        style={OFFER_BUTTON}
      />
    </Offer>
  );
}
