import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShiftList } from '../../components/history/ShiftList';
import { PageHeader, Screen } from '../../components/ui/Screen';
import { Footnote } from '../../components/ui/Section';
import { useFormatter } from '../../hooks/runtime-context';
import { useSegments } from '../../hooks/use-segments';
import { useEditors } from '../flows/use-editors';
import type { ScreenProps } from '../navigation/routes';
import { PendingSegments } from './PendingSegments';

export function DayShiftsScreen({ navigation, route }: ScreenProps<'DayShifts'>): ReactElement {
  const { t } = useTranslation();
  const { day, jobIds } = route.params;
  const { openShift } = useEditors();
  const result = useSegments({ range: { startDay: day, endDay: day + 1 }, jobIds });
  return (
    <Screen>
      <PageHeader
        title={useFormatter().formatDay(day, 'dayMonthYearLong')}
        exit="back"
        onExit={navigation.goBack}
      />
      {result.status === 'ready' ? (
        <ShiftList
          segments={result.segments}
          emptyState={<Footnote align="center">{t('history.emptyDay')}</Footnote>}
          onOpenShift={openShift}
        />
      ) : (
        <PendingSegments result={result} />
      )}
    </Screen>
  );
}
