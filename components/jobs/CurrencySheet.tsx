import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchCurrencies } from '../../lib/domain/currencies';
import { SearchSheet } from '../ui/SearchSheet';

export function CurrencySheet(props: {
  selectedValue: string;
  onClose(code: string | null): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchSheet
      {...props}
      title={t('job.currency')}
      searchLabel={t('job.searchCurrency')}
      search={(query) =>
        searchCurrencies(query).map(({ code, name }) => ({
          value: code,
          label: code,
          detail: name,
        }))
      }
      describeNoMatch={(query) => t('job.noCurrency', { query })}
    />
  );
}
