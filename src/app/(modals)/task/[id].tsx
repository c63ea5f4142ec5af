import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { ProudToggle } from '@/components/album/ProudToggle';
import { CategoryCard } from '@/components/detail/CategoryCard';
import { DeleteButton } from '@/components/detail/DeleteButton';
import { NotesCard } from '@/components/detail/NotesCard';
import { PriorityCard } from '@/components/detail/PriorityCard';
import { StatusCard } from '@/components/detail/StatusCard';
import { StepsCard } from '@/components/detail/StepsCard';
import { TitleCard } from '@/components/detail/TitleCard';
import { WhenCard } from '@/components/detail/WhenCard';
import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { NotFound } from '@/components/shell/NotFound';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { storedParts } from '@/domain/tasks/taskView';
import { useFollowedId } from '@/hooks/useFollowedId';
import { useT } from '@/hooks/useT';
import { useTaskView } from '@/hooks/useTaskView';
import { useRecords } from '@/store/records/recordStore';
import { clearToast, useToast } from '@/store/ui/toast';

export default function TaskDetail(): ReactElement {
  const t = useT();
  const params = useLocalSearchParams<{ id: string }>();
  const id = useFollowedId(params.id);
  const view = useTaskView(id);
  // What is left of a deleted routine's finished day has no steps, time or priority to edit.
  const editable = useRecords(({ data }) => storedParts(data.groups, id).task !== undefined);
  const [leaving, setLeaving] = useState(false);
  // A new task's toast only offers to open it, which has now happened.
  useEffect(() => void (useToast.getState().toast?.action && clearToast()), []);
  if (view === null && !leaving) return <NotFound />;

  function leave(): void {
    setLeaving(true);
    goBack();
  }

  const done = Boolean(view?.finish);
  const header = (
    <Header title={t('detail.screen')} leave="back">
      <RewardStrip />
    </Header>
  );
  return (
    <RewardStage>
      <Screen header={header}>
        {view && (
          <Scroll key={params.id}>
            <TitleCard id={id} title={view.task.title} done={done} />
            <StatusCard view={view} />
            <ProudToggle taskId={id} />
            {editable && <StepsCard taskId={id} steps={view.steps} done={done} />}
            {!done && (
              <Button
                testID="start-focus"
                kind="soft"
                icon="hourglass"
                label={t('detail.startFocus')}
                onPress={() => router.dismissTo({ pathname: '/focus', params: { task: id } })}
              />
            )}
            {editable && <WhenCard task={view.task} done={done} />}
            {editable && <PriorityCard id={id} priority={view.task.priority} />}
            <CategoryCard id={id} categoryId={view.task.categoryId} />
            <NotesCard id={id} notes={view.task.notes} />
            <DeleteButton task={view.task} done={done} onLeave={leave} />
          </Scroll>
        )}
      </Screen>
    </RewardStage>
  );
}
