import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SpringIn } from '@/components/rewards/SpringIn';
import { Art } from '@/components/ui/Art';
import { Press } from '@/components/ui/Press';
import { PARCEL_ART } from '@/constants/finds/parcel';
import { SIZE } from '@/constants/theme';
import { bringDueFind, isFindDue, wrappedCount } from '@/domain/finds/finds';
import { useT } from '@/hooks/useT';
import { useErrand } from '@/store/finds/errand';
import { unwrapFind } from '@/store/finds/unwrap';
import { dispatch, useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';

import { FindSheet } from './FindSheet';

/** The wrapped find on Today. It waits until it is tapped, for however many days. */
export function FindParcel({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const t = useT();
  const [shown, setShown] = useState<number | null>(null);
  const onItsWay = useErrand(({ away }) => (away ? 1 : 0));
  const waiting = useRecords(({ data }) => wrappedCount(data.totals)) - onItsWay;

  // A bloom can also fill with no finish here: when two devices' finishes add up, or the target is lowered.
  const today = useClock(({ day }) => day);
  const due = useRecords(({ data }) => isFindDue(data, today));
  useEffect(() => {
    if (due) dispatch((context) => bringDueFind(context, today));
  }, [due, today]);

  return (
    <>
      {waiting > 0 && (
        <Press testID="find" aria-label={t('album.unwrap')} onPress={() => setShown(unwrapFind())} style={style}>
          <SpringIn>
            <Art source={PARCEL_ART} size={SIZE.target} />
          </SpringIn>
        </Press>
      )}
      {shown !== null && <FindSheet index={shown} fresh offerAlbum onClose={() => setShown(null)} />}
    </>
  );
}
