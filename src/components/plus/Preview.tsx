import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CompanionArt } from '@/components/companion/CompanionArt';
import { Text } from '@/components/ui/Text';
import { WorldThumb } from '@/components/world/WorldThumb';
import { WORLDS } from '@/constants/catalogue';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

const FRIENDS = [
  { id: 'cat', stage: 'grown', outfitId: 'wizard-hat' },
  { id: 'capybara', stage: 'grown', outfitId: null },
  { id: 'bunny', stage: 'grown', outfitId: 'flower-crown' },
] as const;

/** The real companions and worlds that come with Plus. */
export function Preview({ headline }: { headline: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, 460) - 2 * (SPACE.l + SPACE.m);
  const worlds = WORLDS.filter(({ premium }) => premium);
  const names = [
    ...FRIENDS.map(({ id }) => t(`common.kinds.${id}`)),
    ...worlds.map(({ id }) => t(`catalogue.worlds.${id}`)),
  ];
  return (
    <View style={styles.preview}>
      <View accessible role="img" aria-label={names.join(t('common.listSeparator'))} style={styles.pictures}>
        <View style={styles.line}>
          {FRIENDS.map((look) => (
            <CompanionArt key={look.id} look={look} mood="glad" size={width / FRIENDS.length - SPACE.xs} />
          ))}
        </View>
        <View style={styles.line}>
          {worlds.map(({ id }) => (
            <WorldThumb key={id} id={id} size={width / worlds.length - SPACE.xs} />
          ))}
        </View>
      </View>
      <Text testID="plus-headline" role="heading" aria-level={2} variant="heading" centred>
        {headline}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  preview: { padding: SPACE.m, gap: SPACE.m, borderRadius: RADIUS.sheet, backgroundColor: colours.accentSoft },
  pictures: { gap: SPACE.s },
  line: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
}));
