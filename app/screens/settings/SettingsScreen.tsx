import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/ui/Card';
import { FileTextIcon, ShieldCheckIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Screen';
import { Footnote, Section } from '../../../components/ui/Section';
import { useServices } from '../../../hooks/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { AlertsBanner, AlertsSection } from './AlertsSection';
import { DataSection } from './DataSection';
import { PlanSection } from './PlanSection';
import { TrackingSection } from './TrackingSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Page title={t('settings.title')} exit="back" onExit={navigation.goBack}>
      <AlertsBanner />
      <TrackingSection />
      <AlertsSection />
      <PlanSection />
      <DataSection />
      <Section title={t('settings.about')}>
        <RowGroup>
          <ListRow
            icon={ShieldCheckIcon}
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
          <ListRow
            icon={FileTextIcon}
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
        </RowGroup>
      </Section>
      <Footnote align="center">{`${t('settings.footer')}\n${t('settings.version', { version: system.appVersion })}`}</Footnote>
    </Page>
  );
}
