import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PlansResult } from '../../hooks/use-plans';
import type { PlanId } from '../../lib/domain/settings';
import type { Plan } from '../../lib/services/billing';
import { space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ChoiceCard } from '../ui/ChoiceCard';
import { CircleCheckIcon, CircleIcon, ClockIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

interface PlanListProps {
  result: PlansResult;
  selectedPlanId: PlanId | undefined;
  onSelect(planId: PlanId): void;
  onRetry(): void;
}

function PlanCard({
  plan,
  isSelected,
  onPress,
}: {
  plan: Plan;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const Mark = isSelected ? CircleCheckIcon : CircleIcon;
  const name = t(`paywall.plans.${plan.id}`);
  const terms = t(`paywall.planTerms.${plan.id}`);
  return (
    <ChoiceCard
      label={`${name}, ${plan.displayPrice}, ${terms}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Mark size={24} color={isSelected ? colors.primary : colors.controlBorder} />
        <SplitRow grow>
          <Column style={{ flexShrink: 1 }}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {terms}
            </Text>
          </Column>
          <Text variant="title" isNumeric>
            {plan.displayPrice}
          </Text>
        </SplitRow>
      </Row>
    </ChoiceCard>
  );
}

export function PlanList({
  result,
  selectedPlanId,
  onSelect,
  onRetry,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const retry = { label: t('paywall.retry'), onPress: onRetry };
  switch (result.status) {
    case 'loading':
      return (
        <Card style={{ alignItems: 'center', paddingVertical: space.xxxl * 2 }}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          <Text variant="detail" color="textSecondary" align="center">
            {t('paywall.loading')}
          </Text>
        </Card>
      );
    case 'slow':
      return (
        <Banner
          icon={ClockIcon}
          title={t('paywall.slowTitle')}
          body={t('paywall.slowBody')}
          action={retry}
        />
      );
    case 'unreachable':
      return (
        <Banner
          tone="warning"
          {...t('paywall.outcomes.unreachable', { returnObjects: true })}
          action={retry}
        />
      );
    case 'ready':
      return (
        <Column role="radiogroup" gap="sm">
          {result.plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isSelected={plan.id === selectedPlanId}
              onPress={() => onSelect(plan.id)}
            />
          ))}
        </Column>
      );
  }
}
