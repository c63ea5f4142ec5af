import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { recordStore, useRecords } from '@/store/records/recordStore';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

/** Stays up for as long as changes cannot be saved, and until the user has read that data was set aside. */
export function StorageBanner(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const trouble = useRecords(({ saveFailing, quarantined }) =>
    saveFailing ? 'saveFailing' : quarantined ? 'quarantined' : null,
  );
  if (!trouble) return null;
  return (
    <View testID="storage-trouble" style={styles.banner}>
      <LiveText role="alert" variant="detail" tone="honey" style={styles.words}>
        {t(`common.trouble.${trouble}`)}
      </LiveText>
      {trouble === 'saveFailing' ? (
        <IconButton icon="refresh" tone="honey" label={t('common.tryAgain')} onPress={recordStore.flush} />
      ) : (
        <IconButton
          icon="close"
          tone="honey"
          label={t('common.close')}
          onPress={() => recordStore.store.setState({ quarantined: false })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.honeySoft,
  },
  words: { flex: 1, paddingVertical: SPACE.s },
}));
