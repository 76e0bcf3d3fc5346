import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayRange } from '../../lib/domain/calendar';
import { validateCustomRange } from '../../lib/domain/report-range';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { DateButton } from '../ui/DateTimeButtons';
import { FieldError } from '../ui/FieldError';
import { ControlRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function CustomRangeSheet({
  initialRange,
  onClose,
}: {
  initialRange: DayRange;
  onClose(range: DayRange | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [answer, setAnswer] = useState<DayRange>();
  const problem = validateCustomRange(range);
  return (
    <Sheet
      title={t('reports.customTitle')}
      answer={answer}
      onClose={onClose}
      footer={
        <Button
          label={t('reports.showReport')}
          isDisabled={problem !== null}
          onPress={() => setAnswer(range)}
        />
      }
    >
      <RowGroup>
        <ControlRow label={t('reports.from')}>
          <DateButton
            label={t('reports.from')}
            value={range.startDay}
            onChange={(startDay) => setRange({ ...range, startDay })}
          />
        </ControlRow>
        <ControlRow
          label={t('reports.to')}
          footer={<FieldError message={problem && t(`reports.rangeProblems.${problem}`)} />}
        >
          <DateButton
            label={t('reports.to')}
            value={range.endDay - 1}
            onChange={(lastDay) => setRange({ ...range, endDay: lastDay + 1 })}
          />
        </ControlRow>
      </RowGroup>
    </Sheet>
  );
}
