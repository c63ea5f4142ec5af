import { systemReminders } from '@/services/reminders/system';
import { recordStore } from '@/store/records/recordStore';
import { answerReminder, refreshReminders } from '@/store/reminders/reminders';
import { loadApp } from '@/store/ui/locale';
import { refreshWidgets } from '@/widgets/refresh';
import { surfaces } from '@/widgets/surfaces';

/** The system may have started the app for this alone, with no screen, and may stop it as soon as this resolves. */
async function runInBackground(work: () => Promise<void>): Promise<void> {
  if (!(await loadApp())) return;
  await work();
  await recordStore.flush();
  // Widgets come first, since their waiting ticks decide what still needs a reminder.
  await refreshWidgets();
  await refreshReminders();
}

systemReminders.listen((event) => runInBackground(() => answerReminder(event)));
surfaces.listen(runInBackground);
