import { useMutation } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/jobs/CurrencySheet';
import { JobFields } from '../../components/jobs/JobFields';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { CoinsIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Screen';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import { useUiState, useUiStore } from '../../hooks/ui-store';
import { useOverlay } from '../../hooks/use-overlay';
import type { Job } from '../../lib/domain/job';
import { countPayRules, EMPTY_PAY_RULES, normalizePayRules } from '../../lib/domain/pay-rules';
import { createJobForm, getExampleRateMinor, parseJobForm } from '../../lib/forms/job-form';
import { rescaleFlatPremiums } from '../../lib/forms/pay-rule-forms';
import { useJobActions } from '../flows/use-job-actions';
import { useLeaveGuard } from '../flows/use-leave-guard';
import type { ScreenProps } from '../navigation/routes';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export function JobEditorScreen({ navigation, route }: ScreenProps<'JobEditor'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { jobs } = useOverview();
  const uiStore = useUiStore();
  const showOverlay = useOverlay();
  const actions = useJobActions();

  // Captured once, so that the form does not change while it slides away after a save or deletion.
  const [{ job, otherJobs, initialForm, initialPayDraft }] = useState(() => {
    const storedJob = jobs.find(({ id }) => id === route.params.jobId);
    return {
      job: storedJob,
      otherJobs: storedJob?.archived ? [] : jobs.filter((other) => other !== storedJob),
      initialForm: createJobForm(storedJob, jobs, locale),
      initialPayDraft: {
        rules: storedJob?.payRules ?? EMPTY_PAY_RULES,
        payPeriod: storedJob?.payPeriod ?? null,
      },
    };
  });
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const payDraft = useUiState((state) => state.payDraft);
  useLayoutEffect(
    () => uiStore.setState({ payDraft: initialPayDraft }),
    [uiStore, initialPayDraft],
  );

  const hasChanges = !dequal([form, payDraft], [initialForm, initialPayDraft]);
  const leave = useLeaveGuard(hasChanges);
  const { details, problems } = parseJobForm(form, otherJobs);
  const ruleCount = countPayRules(payDraft.rules) + (payDraft.payPeriod ? 1 : 0);
  const { mutate: runAndLeave, isPending } = useMutation({
    mutationFn: (run: () => Promise<boolean>) => run(),
    onSuccess: (isDone) => isDone && leave(),
  });

  async function save(): Promise<boolean> {
    setHasSubmitted(true);
    const pay = { payRules: normalizePayRules(payDraft.rules), payPeriod: payDraft.payPeriod };
    return details !== null && actions.save(job, { ...details, ...pay });
  }

  /** Saves first, so that edits are not lost and a rename can resolve a name conflict. */
  async function toggleArchived(storedJob: Job): Promise<boolean> {
    if (hasChanges && !(await save())) return false;
    return storedJob.archived ? actions.unarchive(storedJob) : actions.archive(storedJob);
  }

  async function chooseCurrency(): Promise<void> {
    const currency = await showOverlay<string>((resolve) => (
      <CurrencySheet selectedValue={form.currency} onClose={resolve} />
    ));
    if (currency === null) return;
    setForm({ ...form, currency });
    uiStore.setState({
      payDraft: {
        ...payDraft,
        rules: rescaleFlatPremiums(payDraft.rules, form.currency, currency),
      },
    });
  }

  const footer = (
    <>
      <FieldError message={hasSubmitted && !details ? t('common.fixFields') : null} />
      <Button label={t('common.save')} isDisabled={isPending} onPress={() => runAndLeave(save)} />
    </>
  );
  return (
    <Page
      title={t(job ? 'job.editTitle' : 'job.newTitle')}
      exit="close"
      onExit={navigation.goBack}
      footer={footer}
    >
      <ReadOnlyBanner />
      <JobFields
        form={form}
        problems={hasSubmitted ? problems : {}}
        isNew={!job}
        onChange={(changes) => setForm({ ...form, ...changes })}
        onChooseCurrency={chooseCurrency}
      />
      <RowGroup>
        <ListRow
          icon={CoinsIcon}
          title={t('pay.title')}
          value={ruleCount > 0 ? t('pay.ruleCount', { count: ruleCount }) : t('common.none')}
          onPress={() =>
            navigation.navigate('PayRules', {
              rateMinor: getExampleRateMinor(form),
              currency: form.currency,
            })
          }
        />
      </RowGroup>
      {job && (
        <Row>
          <Button
            variant="link"
            label={t(job.archived ? 'job.unarchive' : 'job.archive')}
            onPress={() => runAndLeave(() => toggleArchived(job))}
            style={{ flex: 1 }}
          />
          <Button
            variant="dangerLink"
            label={t('common.delete')}
            onPress={() => runAndLeave(() => actions.remove(job))}
            style={{ flex: 1 }}
          />
        </Row>
      )}
    </Page>
  );
}
