import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Text } from '@/components/ui/Text';
import { SPOT_ART } from '@/constants/art';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useCoins } from '@/store/app';

export function CoinCounter({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const coins = useCoins();
  return (
    <View accessible role="img" aria-label={t('common.coins', { count: coins })} style={useStyles().pill}>
      <Art source={SPOT_ART.coin} size={20} />
      <Text testID={testID} variant="label" tone="honey">
        {coins}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: colours.honeySoft,
  },
}));
