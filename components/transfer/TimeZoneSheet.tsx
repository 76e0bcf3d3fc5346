import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../ui/OptionSheet';
import { SearchSheet } from '../ui/SearchSheet';

export function TimeZoneSheet(props: {
  selectedValue: string;
  onClose(timeZone: string | null): void;
}): ReactElement {
  const { t } = useTranslation();

  function searchZones(query: string): Option<string>[] {
    return [...new Set([props.selectedValue, 'UTC', ...timeZoneNames])]
      .map((value) => ({ value, label: value.replace(/_/g, ' ') }))
      .filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));
  }

  return (
    <SearchSheet
      {...props}
      title={t('importing.timeZone')}
      searchLabel={t('importing.searchTimeZone')}
      search={searchZones}
      describeNoMatch={(query) => t('importing.noTimeZone', { query })}
    />
  );
}
