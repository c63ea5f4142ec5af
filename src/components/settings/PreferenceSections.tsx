import type { ReactElement } from 'react';

import { TargetChoice } from '@/components/onboarding/TargetChoice';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/languages';
import { setSetting, useSetting } from '@/store/records/recordStore';
import { SNOOZE_KINDS, THEME_CHOICES } from '@/types/records';

import { ChoiceRow } from './ChoiceRow';

export function DaySection(): ReactElement {
  const t = useT();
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
