import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import type { RestorePreview } from '../../lib/actions/restore-backup';
import type { Backup } from '../../lib/backup/schema';
import { getLocalDay } from '../../lib/domain/time-zone';
import { Banner } from '../ui/Banner';
import { Card, RowGroup } from '../ui/Card';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Footnote, Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function BackupContents({
  backup: { createdAt, jobs, shifts },
  timeZone,
}: {
  backup: Backup;
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [firstShift, lastShift] = [shifts[0], shifts.at(-1)];
  return (
    <Section title={t('backup.holds')}>
      <RowGroup>
        <ListRow
          title={t('backup.made')}
          value={formatter.formatDay(getLocalDay(createdAt, timeZone), 'dayMonthYearLong')}
        />
        <ListRow
          title={t('backup.jobs')}
          value={formatter.formatNumber(jobs.length)}
          subtitle={jobs.map(({ name }) => name).join(', ') || undefined}
        />
        <ListRow title={t('backup.shifts')} value={formatter.formatNumber(shifts.length)} />
        {firstShift && lastShift && (
          <ListRow
            title={t('backup.dates')}
            value={formatter.formatDayRange({
              startDay: getLocalDay(firstShift.startUtc, timeZone),
              endDay: getLocalDay(lastShift.startUtc, timeZone) + 1,
            })}
          />
        )}
      </RowGroup>
      {shifts.some(({ endUtc }) => endUtc === null) && <Footnote>{t('backup.asksEnd')}</Footnote>}
    </Section>
  );
}

interface RestoreEffectsProps {
  preview: RestorePreview;
  hasActiveShift: boolean;
  shouldKeepMissing: boolean;
  onChangeKeepMissing(shouldKeep: boolean): void;
}

export function RestoreEffects({
  preview,
  hasActiveShift,
  shouldKeepMissing,
  onChangeKeepMissing,
}: RestoreEffectsProps): ReactElement {
  const { t } = useTranslation();
  const { deviceJobCount, deviceShiftCount, missingShiftCount, conflictCount } = preview;
  const replaced = {
    jobs: t('common.jobCount', { count: deviceJobCount }),
    shifts: t('common.shiftCount', { count: deviceShiftCount }),
  };
  return (
    <Section title={t('backup.replaces')}>
      <Card>
        <Text variant="detail">
          {deviceJobCount === 0
            ? t('backup.replacesNothing')
            : t('backup.replacesDetail', replaced)}
        </Text>
        {hasActiveShift && <Text variant="detail">{t('backup.stopsActive')}</Text>}
      </Card>
      {missingShiftCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('backup.keepMissing', { count: missingShiftCount })}
            isOn={shouldKeepMissing}
            onChange={onChangeKeepMissing}
          />
        </RowGroup>
      )}
      {missingShiftCount > 0 && !shouldKeepMissing && (
        <Banner tone="danger" title={t('backup.loseMissing', { count: missingShiftCount })} />
      )}
      {conflictCount > 0 && (
        <Banner tone="warning" title={t('backup.conflicts', { count: conflictCount })} />
      )}
    </Section>
  );
}
