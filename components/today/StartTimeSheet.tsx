import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { MINUTE_MS } from '../../lib/domain/time';
import { RowGroup } from '../ui/Card';
import { ClockIcon, PencilIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const PRESET_MINUTES = [5, 15, 30];

/** The new start instant, or a request for the Shift Editor. */
export type StartTimeAnswer = number | 'edit';

interface StartTimeSheetProps {
  startUtc: number;
  timeZone: string;
  onClose(answer: StartTimeAnswer | null): void;
}

export function StartTimeSheet({ startUtc, timeZone, onClose }: StartTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [answer, setAnswer] = useState<StartTimeAnswer>();
  return (
    <Sheet
      title={t('shift.startedEarlierTitle')}
      subtitle={t('today.since', { time: formatter.formatTime(startUtc, timeZone) })}
      answer={answer}
      onClose={onClose}
    >
      <RowGroup>
        {PRESET_MINUTES.map((count) => {
          const earlierUtc = startUtc - count * MINUTE_MS;
          return (
            <ListRow
              key={count}
              icon={ClockIcon}
              title={t('shift.startedEarlier', { count })}
              value={formatter.formatTime(earlierUtc, timeZone)}
              onPress={() => setAnswer(earlierUtc)}
            />
          );
        })}
        <ListRow
          icon={PencilIcon}
          title={t('shift.startedOther')}
          onPress={() => setAnswer('edit')}
        />
      </RowGroup>
    </Sheet>
  );
}
