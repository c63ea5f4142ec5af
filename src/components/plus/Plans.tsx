import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import type { Period, Product } from '@/services/billing';
import { billing, subscribe } from '@/store/plus';

export function Plans({ onSubscribed }: { onSubscribed?(): void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [products, setProducts] = useState<Product[] | 'loading' | 'failed'>('loading');
  const [period, setPeriod] = useState<Period>('monthly');

  useEffect(() => {
    if (products === 'loading') billing.getProducts().then(setProducts, () => setProducts('failed'));
  }, [products]);

  if (typeof products === 'string') {
    return (
      <>
        <Text tone="muted" centred>
          {t(products === 'loading' ? 'common.loading' : 'plus.noPrices')}
        </Text>
        {products === 'failed' && (
          <Button kind="soft" label={t('common.tryAgain')} onPress={() => setProducts('loading')} />
        )}
      </>
    );
  }

  const chosen = products.find((product) => product.period === period) ?? products[0];
  return (
    <>
      <View role="radiogroup" aria-label={t('plus.plans')} style={styles.plans}>
        {products.map((product) => (
          <Press
            key={product.id}
            testID={`plus-${product.period}`}
            role="radio"
            aria-checked={product === chosen}
            onPress={() => setPeriod(product.period)}
            style={[styles.plan, product === chosen && styles.chosen]}
          >
            <View style={styles.name}>
              <Icon
                name={product === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={product === chosen ? 'accent' : 'outline'}
              />
              <Text variant="strong">{t(`plus.periods.${product.period}`)}</Text>
            </View>
            <Text variant="detail" tone="muted">
              {t(`plus.prices.${product.period}`, { price: product.price })}
            </Text>
          </Press>
        ))}
      </View>
      <Button
        testID="plus-subscribe"
        label={t('plus.subscribe')}
        onPress={async () => (await subscribe(chosen.id)) && onSubscribed?.()}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  plan: {
    flexGrow: 1,
    minWidth: '45%',
    gap: 2,
    padding: SPACE.m,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
