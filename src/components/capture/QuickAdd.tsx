import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AddField } from '@/components/ui/AddField';
import { Chip, Chips } from '@/components/ui/Chip';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { BUCKETS, type Bucket } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { quickAdd } from '@/store/capture/quickAdd';

/** The bar never scrolls away, so at the largest text it must still leave room for the list. */
const DOCKED_TEXT_SCALE = 1.2;

export function QuickAdd(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [chosen, setChosen] = useState<Bucket>('today');
  return (
    <View style={styles.bar}>
      <Chips label={t('tasks.quickAdd.when')}>
        {BUCKETS.map((bucket) => (
          <Chip
            key={bucket}
            testID={`quick-add-${bucket}`}
            label={t(`common.${bucket}`)}
            maxFontSizeMultiplier={DOCKED_TEXT_SCALE}
            selected={bucket === chosen}
            onPress={() => setChosen(bucket)}
          />
        ))}
      </Chips>
      <AddField
        testID="quick-add"
        draft="quickAdd"
        label={t('tasks.quickAdd.label')}
        placeholder={t('tasks.quickAdd.placeholder')}
        submitLabel={t('tasks.quickAdd.submit')}
        limit={TEXT_LIMITS.title}
        onAdd={(titles) => quickAdd(titles, chosen)}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    gap: 2,
    paddingHorizontal: SPACE.l,
    paddingTop: 2,
    paddingBottom: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
