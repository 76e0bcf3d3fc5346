import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { AlarmClockIcon, BellIcon, BellOffIcon, MoonIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useOverview, useServices } from '../../../hooks/runtime-context';
import { usePermissions } from '../../../hooks/use-permissions';
import { saveSettings } from '../../../lib/actions/settings';
import { formatDurationInWords } from '../../../lib/format/duration';
import { useActionRunner } from '../../flows/use-action-runner';
import { useAlertPermissionRequest } from '../../flows/use-alert-permission-request';
import { useChooseOption } from '../../flows/use-choose-option';
import { useSystemPage } from '../../flows/use-system-page';

const REMINDER_CHOICES_MIN = [...[6, 8, 10, 12, 14, 16, 26].map((hours) => hours * 60), null];

export function AlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { exactAlarms } = useServices();
  const permissions = usePermissions();
  const openAppSettings = useSystemPage('openAppSettings');
  const label = t('settings.turnOn');
  if (permissions?.notifications === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOffIcon}
        title={t('settings.notificationsOffTitle')}
        body={t('settings.notificationsOffBody')}
        action={{ label, onPress: openAppSettings }}
      />
    );
  }
  if (permissions?.notifications === 'granted' && permissions.exactAlarms === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={AlarmClockIcon}
        title={t('settings.exactAlarmsOffTitle')}
        body={t('settings.exactAlarmsOffBody')}
        action={{ label, onPress: exactAlarms.openSettings }}
      />
    );
  }
  return null;
}

export function AlertsSection(): ReactElement {
  const { t } = useTranslation();
  const { exactAlarms } = useServices();
  const { reminderAfterMin } = useOverview().settings;
  const permissions = usePermissions();
  const runAction = useActionRunner();
  const chooseOption = useChooseOption();
  const requestAlertPermission = useAlertPermissionRequest();
  const openAppSettings = useSystemPage('openAppSettings');

  function describeReminder(afterMin: number | null): string {
    return afterMin === null
      ? t('common.off')
      : t('settings.reminderValue', { duration: formatDurationInWords(afterMin) });
  }

  async function chooseReminder(): Promise<void> {
    const options = REMINDER_CHOICES_MIN.map((value) => ({
      value,
      label: describeReminder(value),
    }));
    const option = await chooseOption({
      title: t('settings.reminder'),
      subtitle: t('settings.reminderDetail'),
      options,
      selectedValue: reminderAfterMin,
    });
    if (option) await runAction(saveSettings, { reminderAfterMin: option.value });
  }

  return (
    <Section title={t('settings.alerts')}>
      <RowGroup>
        <ListRow
          icon={BellIcon}
          title={t('settings.notifications')}
          value={permissions && t(`settings.permission.${permissions.notifications}`)}
          onPress={
            permissions?.notifications === 'undetermined' ? requestAlertPermission : openAppSettings
          }
        />
        {permissions && permissions.exactAlarms !== 'notRequired' && (
          <ListRow
            icon={AlarmClockIcon}
            title={t('settings.exactAlarms')}
            value={t(`settings.permission.${permissions.exactAlarms}`)}
            onPress={exactAlarms.openSettings}
          />
        )}
        <ListRow
          icon={MoonIcon}
          title={t('settings.reminder')}
          subtitle={describeReminder(reminderAfterMin)}
          onPress={chooseReminder}
        />
      </RowGroup>
    </Section>
  );
}
