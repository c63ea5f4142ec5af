import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { MAX_BACKUP_MB } from '@/domain/backup/format';
import type { DeletedSince } from '@/domain/backup/restore';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import type { Outcome } from '@/store/backup/backup';

const TITLES_SHOWN = 3;
const OF_SAVING: Outcome['kind'][] = ['exported', 'offered', 'exportedTooLarge', 'exportFailed'];
const TROUBLES: Outcome['kind'][] = ['exportedTooLarge', 'exportFailed', 'refused', 'saveFailed'];

export function describeOutcome(t: TFunction, outcome: Outcome): string {
  switch (outcome.kind) {
    case 'exported':
    case 'offered':
    case 'exportedTooLarge': {
      const text = t(`backup.${outcome.kind}`, { name: outcome.name, limit: MAX_BACKUP_MB });
      return outcome.partial ? `${t('backup.partial')}\n\n${text}` : text;
    }
    case 'restored':
    case 'broughtBack':
      return t(`backup.${outcome.kind}`, { count: outcome.tasks });
    case 'refused':
      return t(`backup.refused.${outcome.fault.cause}`, {
        limit: MAX_BACKUP_MB,
        entry: 0,
        field: '',
        ...outcome.fault,
      });
    default:
      return t(`backup.${outcome.kind}`);
  }
}

interface Props {
  outcome: Outcome;
  onBringBack(deleted: DeletedSince[]): void;
}

/** How a backup or a restore went, with the offer to bring back tasks that were deleted since. */
export function BackupOutcome({ outcome, onBringBack }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [declined, setDeclined] = useState(false);
  const { kind } = outcome;
  const troubled = TROUBLES.includes(kind) || ('partial' in outcome && outcome.partial);
  const deleted = 'deleted' in outcome && !declined ? outcome.deleted : [];
  return (
    <View
      testID={OF_SAVING.includes(kind) ? 'backup-export-result' : 'backup-result'}
      style={[styles.box, kind === 'offered' && styles.unknown, troubled && styles.trouble]}
    >
      <LiveText role="alert" variant="detail">
        {describeOutcome(t, outcome)}
      </LiveText>
      {deleted.length > 0 && (
        <>
          <Text variant="detail">{t('backup.deletedSince', { count: deleted.length })}</Text>
          {deleted.slice(0, TITLES_SHOWN).map(({ id, title }) => (
            <Text key={id} variant="strong" numberOfLines={2}>
              {title}
            </Text>
          ))}
          {deleted.length > TITLES_SHOWN && (
            <Text variant="detail">{t('backup.andMore', { count: deleted.length - TITLES_SHOWN })}</Text>
          )}
          <Button testID="confirm" kind="leaf" label={t('backup.bringBack')} onPress={() => onBringBack(deleted)} />
          <Button testID="cancel" kind="quiet" label={t('backup.leaveDeleted')} onPress={() => setDeclined(true)} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.m, backgroundColor: colours.leafSoft },
  unknown: { backgroundColor: colours.sunken },
  trouble: { backgroundColor: colours.honeySoft },
}));
