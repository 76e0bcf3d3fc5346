import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { parseDate, type DateOrder } from '../../lib/import/date-cells';
import { Button } from '../ui/Button';
import { EmptyState, IconIllustration } from '../ui/EmptyState';
import { CalendarDaysIcon } from '../ui/icons';

export function DateOrderQuestion({
  ambiguousDate,
  onAnswer,
}: {
  ambiguousDate: string;
  onAnswer(order: DateOrder): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <EmptyState
      illustration={<IconIllustration icon={CalendarDaysIcon} />}
      title={t('importing.dateOrderTitle', { date: ambiguousDate })}
      body={t('importing.dateOrderBody')}
    >
      {(['dmy', 'mdy'] as const).map((order) => {
        const day = parseDate(ambiguousDate, order);
        const label =
          day === null
            ? t(`importing.dateOrders.${order}`)
            : formatter.formatDay(day, 'dayMonthYearLong');
        return (
          <Button key={order} variant="secondary" label={label} onPress={() => onAnswer(order)} />
        );
      })}
    </EmptyState>
  );
}
