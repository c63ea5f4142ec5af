import { type ReactElement, use, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { HEADER_HEIGHT } from '@/components/ui/Header';
import { LiveText } from '@/components/ui/LiveText';
import { Press } from '@/components/ui/Press';
import { SideBySide } from '@/components/ui/SideBySide';
import { RADIUS, SPACE } from '@/constants/theme';
import { lineAbout } from '@/domain/companion/lines';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useIsShort } from '@/hooks/useIsShort';
import { ScrollerContext } from '@/hooks/useReveal';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { LINES } from '@/locales/lines';
import { useFormat } from '@/store/ui/locale';

import { Breathing } from './Breathing';
import { LivingCompanion } from './LivingCompanion';
import { OutfitsDrawer } from './OutfitsDrawer';
import { useReaction } from './useReaction';

/** The least that the outfits drawer is left with. */
const DRAWER_HEIGHT = 240;

/** The large companion, to pet, play with and dress. */
export function Playground({ look }: { look: CompanionLook }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const size = useIsShort() ? 150 : 230;
  const { height } = useWindowDimensions();
  const lines = LINES[useFormat(({ language }) => language)]();
  const scroller = use(ScrollerContext);
  const { top } = useSafeAreaInsets();
  const [happy, react] = useReaction();
  const [discBottom, setDiscBottom] = useState(0);
  const [dressing, setDressing] = useState(false);
  const play = (): void => void react('played');

  function openDrawer(): void {
    scroller?.current?.scrollTo({ y: 0, animated: false });
    setDressing(true);
  }

  return (
    <>
      <Press
        testID="pet"
        repeatable
        aria-label={t('companion.pet', { name: look.label })}
        onLayout={({ nativeEvent: { layout } }) => setDiscBottom(layout.y + layout.height)}
        onPress={() => react('petted')}
        onLongPress={play}
        pressedStyle={styles.pressed}
        style={[styles.disc, { width: size * 1.14, height: size * 1.14, paddingBottom: size * 0.1 }]}
      >
        <Breathing>
          <LivingCompanion look={look} size={size} happy={happy} />
        </Breathing>
      </Press>
      <LiveText testID="reaction" variant="detail" tone={happy ? 'accent' : 'muted'} centred>
        {happy ? lineAbout(lines, look.id, happy.topic, happy.turn) : t('companion.invitation')}
      </LiveText>
      <SideBySide>
        <Button
          testID="play"
          repeatable
          icon="tennisball-outline"
          label={t('companion.play')}
          onPress={play}
          onLongPress={play}
        />
        <Button
          testID="open-outfits"
          kind="soft"
          icon="shirt-outline"
          label={t('companion.outfits')}
          onPress={openDrawer}
        />
      </SideBySide>
      {dressing && (
        <OutfitsDrawer
          look={look}
          below={Math.min(top + HEADER_HEIGHT + discBottom + SPACE.xs, height - DRAWER_HEIGHT)}
          onDressed={() => react('dressed')}
          onClose={() => setDressing(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentSoft,
  },
  pressed: { transform: [{ scale: 0.98 }] },
}));
