import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { SearchResults } from '@/components/search/SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export default function Search(): ReactElement {
  const t = useT();
  const [query, setQuery] = useState('');
  const header = (
    <>
      <Header title={t('search.title')} leave="back">
        <RewardStrip />
      </Header>
      <View style={styles.field}>
        <Field
          testID="search"
          autoFocus
          autoCorrect={false}
          inputMode="search"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
    </>
  );
  return (
    <RewardStage>
      <Screen header={header}>
        {query.trim() ? (
          <SearchResults query={query} />
        ) : (
          <EmptyState art="basket" title={t('search.start')} body={t('search.startBody')} />
        )}
      </Screen>
    </RewardStage>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s } });
