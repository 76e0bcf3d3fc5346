import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaywallHero } from '../../components/paywall/PaywallHero';
import { PlanList } from '../../components/paywall/PlanList';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState, IconIllustration } from '../../components/ui/EmptyState';
import { BadgeCheckIcon, TimerIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Screen';
import { Footnote } from '../../components/ui/Section';
import { useOverview, useRuntime } from '../../hooks/runtime-context';
import { useAccess } from '../../hooks/use-access';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { usePlans } from '../../hooks/use-plans';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  type RestoreOutcome,
} from '../../lib/actions/purchases';
import { loadAllTimeTotals } from '../../lib/actions/queries';
import type { Access } from '../../lib/domain/access';
import { getJobById } from '../../lib/domain/job';
import type { PlanId } from '../../lib/domain/settings';
import type { PurchaseOutcome } from '../../lib/services/billing';
import { useStopFlow } from '../flows/use-stop-flow';
import type { ScreenProps } from '../navigation/routes';

type StoreOutcome = PurchaseOutcome | RestoreOutcome | 'unreachable' | null;

function OutcomeBanner({ outcome }: { outcome: StoreOutcome | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!outcome || outcome === 'purchased' || outcome === 'restored') return null;
  const tone = outcome === 'refused' || outcome === 'unreachable' ? 'warning' : 'info';
  return <Banner tone={tone} {...t(`paywall.outcomes.${outcome}`, { returnObjects: true })} />;
}

function ActiveShiftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { activeShift, jobs } = useOverview();
  const { stop } = useStopFlow();
  if (!activeShift) return null;
  const title = t('paywall.activeShiftTitle', { job: getJobById(jobs, activeShift.jobId).name });
  const action = {
    label: t('paywall.stopShift'),
    onPress: () => stop({ shiftId: activeShift.id }),
  };
  return (
    <Banner icon={TimerIcon} title={title} body={t('paywall.activeShiftBody')} action={action} />
  );
}

function PlanOffer({
  access,
  navigation,
}: { access: Exclude<Access, { kind: 'paid' }> } & Pick<
  ScreenProps<'Paywall'>,
  'navigation'
>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const plansResult = usePlans();
  const { data: totals } = useDatabaseQuery(['all-time'], loadAllTimeTotals);
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const {
    mutate: callStore,
    isPending,
    data: outcome,
  } = useMutation({ mutationFn: (call: () => Promise<StoreOutcome>) => call() });
  const plans = plansResult.status === 'ready' ? plansResult.plans : [];
  const plan = plans.find(({ id }) => id === chosenPlanId) ?? plans[0];
  const confirmPurchase = async (): Promise<StoreOutcome> =>
    (await refreshEntitlement(runtime)) ? null : 'unreachable';

  const footer = (
    <>
      {plan && (
        <Button
          label={t('paywall.continueWith', { plan: t(`paywall.plans.${plan.id}`) })}
          isLoading={isPending}
          onPress={() => callStore(() => purchasePlan(runtime, plan.id))}
        />
      )}
      <Row style={{ justifyContent: 'space-evenly', flexWrap: 'wrap' }}>
        <Button
          variant="link"
          label={t('paywall.restore')}
          isDisabled={isPending}
          onPress={() => callStore(() => restorePurchases(runtime))}
        />
        <Button
          variant="link"
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Button
          variant="link"
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
      </Row>
    </>
  );
  return (
    <Page title="" exit="close" onExit={navigation.goBack} footer={footer} scrollToTopOn={outcome}>
      <OutcomeBanner outcome={outcome} />
      {access.kind === 'unconfirmed' && (
        <Banner
          tone="warning"
          title={t('paywall.unconfirmedTitle')}
          body={t('paywall.unconfirmedBody')}
          action={{ label: t('paywall.retry'), onPress: () => callStore(confirmPurchase) }}
        />
      )}
      {access.kind !== 'trial' && <ActiveShiftBanner />}
      <PaywallHero
        eyebrow={
          access.kind === 'trial'
            ? t('paywall.trialBanner', { count: access.daysLeft })
            : t(`paywall.${access.kind}Eyebrow`)
        }
        totals={totals}
      />
      <PlanList
        result={plansResult}
        selectedPlanId={plan?.id}
        onSelect={setChosenPlanId}
        onRetry={plansResult.retry}
      />
      {plan && (
        <Footnote align="center">
          {t(`paywall.renewal.${plan.id}`, { price: plan.displayPrice })}
        </Footnote>
      )}
      <Footnote align="center">{t('paywall.assurance')}</Footnote>
    </Page>
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const access = useAccess();
  if (access.kind !== 'paid') return <PlanOffer access={access} navigation={navigation} />;
  return (
    <Page
      title=""
      exit="close"
      onExit={navigation.goBack}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration={<IconIllustration icon={BadgeCheckIcon} />}
        title={t('paywall.successTitle')}
        body={t('paywall.successBody', { plan: t(`paywall.plans.${access.planId}`) })}
      />
    </Page>
  );
}
