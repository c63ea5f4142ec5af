import type { ReactElement } from 'react';

import { TargetChoice } from '@/components/onboarding/TargetChoice';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { timeOfDayStart } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/languages';
import { setSetting, useSetting } from '@/store/records/recordStore';
import { useFormat } from '@/store/ui/locale';
import { SNOOZE_KINDS, THEME_CHOICES } from '@/types/records';
import { DAY_STARTS } from '@/types/time';

import { ChoiceRow } from './ChoiceRow';

export function DaySection(): ReactElement {
  const t = useT();
  const format = useFormat();
  const target = useSetting('bloomTarget');
  return (
    <Card title={t('settings.day')}>
      <Row icon="flower-outline" title={t('settings.bloom')} subtitle={t('settings.bloomBody')} />
      <TargetChoice target={target} onChange={(next) => setSetting('bloomTarget', next)} />
      <ChoiceRow
        setting="defaultSnooze"
        icon="moon-outline"
        tint="lilac"
        title={t('settings.snooze')}
        choices={SNOOZE_KINDS}
        nameOf={(kind) => t(`common.snoozes.${kind}`)}
      />
      <ChoiceRow
        setting="dayStart"
        icon="sunny-outline"
        tint="honey"
        title={t('routines.dayStart.title')}
        choices={DAY_STARTS}
        nameOf={(hour) => (hour === 0 ? t('routines.dayStart.midnight') : format.time(timeOfDayStart(hour)))}
      />
    </Card>
  );
}

export function LookSection(): ReactElement {
  const t = useT();
  return (
    <Card title={t('settings.look')}>
      <ChoiceRow
        setting="theme"
        icon="contrast-outline"
        tint="honey"
        title={t('settings.theme')}
        choices={THEME_CHOICES}
        nameOf={(theme) => (theme === 'system' ? t('settings.system') : t(`settings.themes.${theme}`))}
      />
      <ToggleRow
        testID="setting-sound"
        icon="musical-notes-outline"
        tint="lilac"
        title={t('settings.sound')}
        subtitle={t('settings.soundBody')}
        on={useSetting('sound')}
        onChange={(on) => setSetting('sound', on)}
      />
      <ChoiceRow
        setting="language"
        icon="language-outline"
        tint="leaf"
        title={t('settings.language')}
        choices={['system', ...LANGUAGES]}
        nameOf={(language) => (language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language])}
      />
    </Card>
  );
}
