import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { BadgeCheckIcon, MoonIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import {
  useClockValue,
  useOverview,
  useRuntime,
  useRuntimeState,
} from '../../../hooks/runtime-context';
import { useAccess } from '../../../hooks/use-access';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { loadCommandNotice } from '../../../lib/actions/queries';
import { dismissNotice } from '../../../lib/actions/settings';
import { getReminderUtc } from '../../../lib/domain/alerts';
import type { Shift } from '../../../lib/domain/shift';
import { useActionRunner } from '../../flows/use-action-runner';
import { useEditors } from '../../flows/use-editors';
import { useStopFlow } from '../../flows/use-stop-flow';
import { ReadOnlyBanner } from '../ReadOnlyBanner';

const TRIAL_NOTICE_DAY_COUNT = 5;

function ActiveShiftWarning({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const { openShift } = useEditors();
  const { askToFinish } = useStopFlow();
  const reminderUtc = getReminderUtc(useOverview());
  const isClockBeforeStart = useClockValue((now) => now < shift.startUtc);
  const isReminderDue = useClockValue((now) => reminderUtc !== null && now >= reminderUtc);
  if (isClockBeforeStart) {
    return (
      <Banner
        tone="warning"
        title={t('today.clockTitle')}
        body={t('today.clockBody')}
        action={{ label: t('today.editShift'), onPress: () => openShift(shift.id) }}
      />
    );
  }
  if (!isReminderDue) return null;
  return (
    <Banner
      tone="warning"
      icon={MoonIcon}
      title={t('today.forgottenTitle')}
      body={t('today.forgottenBody')}
      action={{ label: t('today.setEndTime'), onPress: askToFinish }}
    />
  );
}

function CommandNoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const { openShift } = useEditors();
  const { data: notice } = useDatabaseQuery(['notice'], loadCommandNotice);
  if (!notice) return null;

  const dismiss = (): void => void runAction(dismissNotice, notice);
  if (notice.kind === 'refused')
    return (
      <Banner
        tone="warning"
        title={t('today.refusedTitle')}
        body={notice.text}
        onDismiss={dismiss}
      />
    );
  const checkShift = (): void => {
    dismiss();
    openShift(notice.shiftId);
  };
  return (
    <Banner
      tone="warning"
      title={t('today.lateTitle')}
      body={t('today.lateBody')}
      action={{ label: t('today.lateAction'), onPress: checkShift }}
      onDismiss={dismiss}
    />
  );
}

/** What the user must know before tracking. Shown above the navy card. */
export function TodayWarnings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const access = useAccess();
  const { activeShift } = useOverview();
  const isOutdated = useRuntimeState((state) => state.loadError !== null);
  return (
    <>
      {isOutdated && (
        <Banner
          tone="danger"
          title={t('today.outdatedTitle')}
          body={t('errors.loadBody')}
          action={{ label: t('common.retry'), onPress: runtime.synchronize }}
        />
      )}
      <ReadOnlyBanner />
      {access.kind === 'trial' && access.daysLeft <= TRIAL_NOTICE_DAY_COUNT && (
        <RowGroup>
          <ListRow
            icon={BadgeCheckIcon}
            title={t('paywall.trialBanner', { count: access.daysLeft })}
            onPress={() => navigation.navigate('Paywall')}
          />
        </RowGroup>
      )}
      {activeShift && <ActiveShiftWarning shift={activeShift} />}
      <CommandNoticeBanner />
    </>
  );
}
