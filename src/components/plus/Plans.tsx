import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { Period, Product } from '@/services/billing/types';
import { billing, subscribe } from '@/store/plus/plus';

export function Plans({ onSubscribed }: { onSubscribed?(): void }): ReactElement {
  const t = useT();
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
          <Choice
            key={product.id}
            testID={`plus-${product.period}`}
            selected={product === chosen}
            onPress={() => setPeriod(product.period)}
            style={styles.plan}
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
          </Choice>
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

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  plan: { minWidth: '45%', alignItems: 'stretch', gap: 2, padding: SPACE.m },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
