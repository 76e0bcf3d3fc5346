import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { BadgeCheckIcon, RotateCcwIcon, SettingsIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useRuntime } from '../../../hooks/runtime-context';
import { useAccess } from '../../../hooks/use-access';
import { useToast } from '../../../hooks/use-toast';
import { restorePurchases } from '../../../lib/actions/purchases';
import { useSystemPage } from '../../flows/use-system-page';

function StatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess();
  if (access.kind === 'paid') {
    return (
      <ListRow
        icon={BadgeCheckIcon}
        title={t('paywall.status.paid', { plan: t(`paywall.plans.${access.planId}`) })}
        value={t('paywall.active')}
      />
    );
  }
  const value =
    access.kind === 'trial'
      ? t('paywall.daysLeft', { count: access.daysLeft })
      : t('paywall.readOnly');
  return (
    <ListRow
      icon={BadgeCheckIcon}
      title={t(`paywall.status.${access.kind}`)}
      value={value}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const access = useAccess();
  const showToast = useToast();
  const openStoreSubscriptions = useSystemPage('openStoreSubscriptions');
  const { mutate: restore, isPending } = useMutation({
    mutationFn: () => restorePurchases(runtime),
    onSuccess(outcome) {
      if (outcome === 'restored')
        return showToast({ tone: 'success', text: t('paywall.restored') });
      if (outcome === 'cancelled') return;
      const { title, body } = t(`paywall.outcomes.${outcome}`, { returnObjects: true });
      showToast({ tone: 'warning', text: `${title}. ${body}` });
    },
  });
  return (
    <Section title={t('settings.plan')}>
      <RowGroup>
        <StatusRow />
        {access.kind !== 'trial' && (
          <ListRow
            icon={SettingsIcon}
            title={t('settings.manageSubscription')}
            onPress={openStoreSubscriptions}
          />
        )}
        <ListRow
          icon={RotateCcwIcon}
          title={t('settings.restorePurchases')}
          trailing={isPending ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
          onPress={isPending ? undefined : () => restore()}
        />
      </RowGroup>
    </Section>
  );
}
