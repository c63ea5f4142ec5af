import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { NameDialog } from '@/components/ui/NameDialog';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { isSameName } from '@/domain/profile/categoryNames';
import { changeCategory } from '@/domain/tasks/categories';
import { useT } from '@/hooks/useT';
import { dispatch, useProfile } from '@/store/records/recordStore';
import { undoably } from '@/store/ui/undoably';
import type { Category } from '@/types/records';

function CategoryLine({ category: { id, name, colour } }: { category: Category }): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  const rename = (next: string): void => void dispatch((context) => changeCategory(context, id, { name: next }));
  const remove = (): void =>
    void undoably({ text: t('settings.categories.deleted'), subject: name }, (context) =>
      changeCategory(context, id, { deleted: true }),
    );
  const categories = useProfile((profile) => profile.categories);

  const refuse = (next: string): string | null =>
    categories.some((other) => other.id !== id && isSameName(other.name, next)) ? t('settings.categories.taken') : null;

  return (
    <View testID="category-row" style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colour }]} />
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <IconButton
        testID="category-rename"
        icon="pencil"
        size={20}
        label={t('settings.categories.rename', { name })}
        onPress={() => setAsking('rename')}
      />
      <IconButton
        testID="category-delete"
        icon="trash-outline"
        size={20}
        label={t('settings.categories.delete', { name })}
        onPress={() => setAsking('delete')}
      />
      {asking === 'rename' && (
        <NameDialog
          title={t('settings.categories.renameTitle')}
          initial={name}
          limit={TEXT_LIMITS.category}
          refuse={refuse}
          onSave={rename}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Dialog
          title={t('settings.categories.deleteTitle', { name })}
          body={t('settings.categories.deleteBody')}
          onClose={close}
        >
          <Button testID="confirm" label={t('common.delete')} onPress={remove} />
        </Dialog>
      )}
    </View>
  );
}

export function CategoriesSection(): ReactElement {
  const t = useT();
  const categories = useProfile((profile) => profile.categories);
  return (
    <Card title={t('settings.categories.title')}>
      {categories.length === 0 && <Text tone="muted">{t('settings.categories.empty')}</Text>}
      {categories.map((category) => (
        <CategoryLine key={category.id} category={category} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: 14, height: 14, marginRight: SPACE.m, borderRadius: RADIUS.round },
  name: { flex: 1 },
});
