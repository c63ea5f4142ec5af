import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CompanionArt } from '@/components/companion/CompanionArt';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { WorldThumb } from '@/components/world/WorldSwitcher';
import { WORLDS } from '@/constants/catalogue';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

const FRIENDS = [
  { id: 'cat', stage: 'grown', outfitId: 'wizard-hat' },
  { id: 'capybara', stage: 'grown', outfitId: null },
  { id: 'bunny', stage: 'grown', outfitId: 'flower-crown' },
] as const;

const BENEFITS = [
  { name: 'companions', icon: 'paw-outline', tint: 'accent' },
  { name: 'outfits', icon: 'shirt-outline', tint: 'honey' },
  { name: 'worlds', icon: 'planet-outline', tint: 'leaf' },
  { name: 'repeats', icon: 'repeat', tint: 'lilac' },
  { name: 'insights', icon: 'bar-chart-outline', tint: 'accent' },
] as const;

/** The real companions and worlds that come with Plus. */
export function Preview(): ReactElement {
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
      <Text variant="heading" centred>
        {t('plus.headline')}
      </Text>
    </View>
  );
}

export function Benefits(): ReactElement {
  const t = useT();
  return (
    <Card>
      {BENEFITS.map(({ name, icon, tint }) => (
        <Row
          key={name}
          icon={icon}
          tint={tint}
          title={t(`plus.benefits.${name}.title`)}
          subtitle={t(`plus.benefits.${name}.body`)}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  preview: { padding: SPACE.m, gap: SPACE.m, borderRadius: RADIUS.sheet, backgroundColor: colours.accentSoft },
  pictures: { gap: SPACE.s },
  line: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
}));
