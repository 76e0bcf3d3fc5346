import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ClockIllustration } from '../../../components/ui/ClockIllustration';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { PlusIcon, SettingsIcon } from '../../../components/ui/icons';
import { Screen, ScrollContent, TabHeader } from '../../../components/ui/Screen';
import { useFormatter, useOverview } from '../../../hooks/runtime-context';
import { useEditors } from '../../flows/use-editors';
import { TodayPrompts } from './TodayPrompts';
import { TodayWarnings } from './TodayWarnings';
import { Tracker } from './Tracker';

function NoJobsState({ hasArchivedJobs }: { hasArchivedJobs: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openNewJob } = useEditors();
  const variant = hasArchivedJobs ? 'allArchived' : 'empty';
  return (
    <EmptyState
      illustration={<ClockIllustration />}
      title={t(`today.${variant}Title`)}
      body={t(`today.${variant}Body`)}
    >
      <Button
        icon={PlusIcon}
        label={t(hasArchivedJobs ? 'job.add' : 'today.addFirstJob')}
        onPress={openNewJob}
      />
      <Button
        variant="link"
        label={t('today.importFile')}
        onPress={() => navigation.navigate('OpenFile')}
      />
    </EmptyState>
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { jobs, today, activeShift } = useOverview();
  const scrollRef = useRef<ScrollView>(null);
  const activeShiftId = activeShift?.id;

  // A tile can be far down the list, and its result appears at the top.
  useEffect(() => scrollRef.current?.scrollTo({ y: 0 }), [activeShiftId]);

  return (
    <Screen>
      <TabHeader
        eyebrow={formatter.formatDay(today, 'long')}
        title={t('tabs.today')}
        trailing={
          <IconButton
            icon={SettingsIcon}
            label={t('today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollContent ref={scrollRef}>
        <TodayWarnings />
        {activeShift || jobs.some((job) => !job.archived) ? (
          <>
            <Tracker />
            <TodayPrompts />
          </>
        ) : (
          <NoJobsState hasArchivedJobs={jobs.length > 0} />
        )}
      </ScrollContent>
    </Screen>
  );
}
