import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The lock on whatever comes with Plus. */
export function PlusBadge(): ReactElement {
  const t = useT();
  return (
    <View testID="plus-lock" style={useStyles().badge}>
      <Icon name="lock-closed" size={12} tone="honey" />
      <Text variant="tiny" tone="honey">
        {t('common.plus')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colours.honeySoft,
  },
}));
