import { systemReminders } from '@/services/reminders/system';
import { engine } from '@/store/app';
import { readNow } from '@/store/clock';
import { wakeApp } from '@/store/locale';
import { answerReminder, refreshReminders } from '@/store/reminders';
import { refreshWidgets } from '@/widgets/refresh';
import { surfaces } from '@/widgets/surfaces';

/** The system may have started the app for this alone, with no screen, and may stop it as soon as this resolves. */
async function whenAwake(work: () => void): Promise<void> {
  if (!(await wakeApp())) return;
  work();
  await engine.flush();
  // Widgets come first, since their waiting ticks decide what still needs a reminder.
  await refreshWidgets();
  await refreshReminders();
  await engine.keepGlimpse(readNow());
}

systemReminders.listen((event) => whenAwake(() => answerReminder(event)));
surfaces.listen(whenAwake);
