import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chip';
import { NameDialog } from '@/components/ui/NameDialog';
import { TEXT_LIMITS } from '@/constants/limits';
import { categoryNamed } from '@/domain/tasks/categories';
import { changeTask } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch, useProfile } from '@/store/records/recordStore';

export function CategoryCard({ id, categoryId }: { id: string; categoryId: string | null }): ReactElement {
  const t = useT();
  const categories = useProfile((profile) => profile.categories);
  const current = useProfile(({ categoryById }) => categoryById.get(categoryId));
  const [naming, setNaming] = useState(false);
  const choose = (chosen: string | null): void =>
    void dispatch((context) => changeTask(context, id, { categoryId: chosen }));

  function create(name: string): void {
    dispatch((context) => {
      const category = categoryNamed(context, name);
      return [category, ...changeTask(context, id, { categoryId: category.id })];
    });
  }

  return (
    <Card title={t('detail.category')}>
      <Chips label={t('detail.category')}>
        <Chip label={t('detail.noCategory')} selected={!current} onPress={() => choose(null)} />
        {categories.map((category) => (
          <Chip
            key={category.id}
            testID="category"
            label={category.name}
            dot={category.colour}
            selected={category === current}
            onPress={() => choose(category.id)}
          />
        ))}
        <Chip testID="category-new" icon="add" label={t('detail.newCategory')} onPress={() => setNaming(true)} />
      </Chips>
      {naming && (
        <NameDialog
          title={t('detail.newCategory')}
          initial=""
          limit={TEXT_LIMITS.category}
          onSave={create}
          onClose={() => setNaming(false)}
        />
      )}
    </Card>
  );
}
