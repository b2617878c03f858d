import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/hooks/garden-state';
import { useAction } from '@/hooks/use-action';
import { changeSettings } from '@/lib/actions/settings';
import { LANGUAGES, THEMES } from '@/lib/rules/choices';

import { ChoiceField } from '../ui/choice-field';
import { Section } from '../ui/section';

export function AppearanceSection(): ReactElement {
  const { t } = useLocale();
  const settings = useSettings();
  const change = useAction(changeSettings);
  return (
    <Section title={t('settings.appearance')}>
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGES}
        value={settings.language}
        onChange={(language) => change({ language })}
        labelOf={(language) => t(`language.${language}`)}
      />
      <ChoiceField
        label={t('settings.theme')}
        options={THEMES}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
        labelOf={(theme) => t(`theme.${theme}`)}
      />
    </Section>
  );
}
