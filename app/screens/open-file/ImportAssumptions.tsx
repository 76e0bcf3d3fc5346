import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../../components/jobs/CurrencySheet';
import { TimeZoneSheet } from '../../../components/transfer/TimeZoneSheet';
import { RowGroup } from '../../../components/ui/Card';
import { CalendarDaysIcon, CoinsIcon, GlobeIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useOverlay } from '../../../hooks/use-overlay';
import { useToast } from '../../../hooks/use-toast';
import { isValidTimeZone } from '../../../lib/domain/time-zone';
import type { ImportOptions } from '../../../lib/import/entries';

interface ImportAssumptionsProps {
  options: ImportOptions;
  isCurrencyAssumed: boolean;
  onChange(changes: Partial<ImportOptions>): void;
  /** Present if the user chose the date order. */
  onChangeDateOrder?(): void;
}

export function ImportAssumptions({
  options,
  isCurrencyAssumed,
  onChange,
  onChangeDateOrder,
}: ImportAssumptionsProps): ReactElement {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const showToast = useToast();

  async function chooseTimeZone(): Promise<void> {
    const timeZone = await showOverlay<string>((resolve) => (
      <TimeZoneSheet selectedValue={options.timeZone} onClose={resolve} />
    ));
    if (timeZone === null) return;
    if (isValidTimeZone(timeZone)) onChange({ timeZone });
    else showToast({ tone: 'error', text: t('importing.unsupportedZone') });
  }

  async function chooseCurrency(): Promise<void> {
    const currency = await showOverlay<string>((resolve) => (
      <CurrencySheet selectedValue={options.currency} onClose={resolve} />
    ));
    if (currency !== null) onChange({ currency });
  }

  return (
    <Section title={t('importing.assumed')}>
      <RowGroup>
        <ListRow
          icon={GlobeIcon}
          title={t('importing.timeZone')}
          value={options.timeZone.replace(/_/g, ' ')}
          onPress={chooseTimeZone}
        />
        {isCurrencyAssumed && (
          <ListRow
            icon={CoinsIcon}
            title={t('job.currency')}
            value={options.currency}
            onPress={chooseCurrency}
          />
        )}
        {onChangeDateOrder && (
          <ListRow
            icon={CalendarDaysIcon}
            title={t('importing.dateOrder')}
            value={t(`importing.dateOrders.${options.dateOrder}`)}
            onPress={onChangeDateOrder}
          />
        )}
      </RowGroup>
    </Section>
  );
}
