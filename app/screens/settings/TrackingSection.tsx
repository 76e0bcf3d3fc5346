import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllJobsLimitSheet } from '../../../components/settings/AllJobsLimitSheet';
import { RowGroup } from '../../../components/ui/Card';
import { CalendarDaysIcon, GaugeIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useFormatter, useOverview } from '../../../hooks/runtime-context';
import { useOverlay } from '../../../hooks/use-overlay';
import { saveSettings } from '../../../lib/actions/settings';
import { formatDuration } from '../../../lib/format/duration';
import { useActionRunner } from '../../flows/use-action-runner';
import { useAlertPermissionRequest } from '../../flows/use-alert-permission-request';
import { useChooseOption } from '../../flows/use-choose-option';

export function TrackingSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weekStart, allJobsWeeklyLimitMin: limitMin } = useOverview().settings;
  const runAction = useActionRunner();
  const chooseOption = useChooseOption();
  const showOverlay = useOverlay();
  const requestAlertPermission = useAlertPermissionRequest();

  async function chooseWeekStart(): Promise<void> {
    const options = ([1, 7] as const).map((value) => ({
      value,
      label: formatter.formatWeekday(value),
    }));
    const option = await chooseOption({
      title: t('settings.weekStart'),
      options,
      selectedValue: weekStart,
    });
    if (option) await runAction(saveSettings, { weekStart: option.value });
  }

  async function chooseLimit(): Promise<void> {
    const answer = await showOverlay<{ limitMin: number | null }>((resolve) => (
      <AllJobsLimitSheet limitMin={limitMin} onClose={resolve} />
    ));
    if (!answer) return;
    const result = await runAction(saveSettings, { allJobsWeeklyLimitMin: answer.limitMin });
    if (result.ok && answer.limitMin !== null && limitMin === null) await requestAlertPermission();
  }

  return (
    <Section title={t('settings.tracking')}>
      <RowGroup>
        <ListRow
          icon={CalendarDaysIcon}
          title={t('settings.weekStart')}
          value={formatter.formatWeekday(weekStart)}
          onPress={chooseWeekStart}
        />
        <ListRow
          icon={GaugeIcon}
          title={t('settings.allJobsLimit')}
          value={
            limitMin === null
              ? t('common.none')
              : t('settings.allJobsLimitValue', { duration: formatDuration(limitMin) })
          }
          onPress={chooseLimit}
        />
      </RowGroup>
    </Section>
  );
}
