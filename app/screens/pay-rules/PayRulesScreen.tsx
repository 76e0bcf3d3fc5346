import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/ui/Card';
import {
  CalendarRangeIcon,
  ClockIcon,
  CoffeeIcon,
  MoonIcon,
  PlusIcon,
  TrendingUpIcon,
} from '../../../components/ui/icons';
import { ListRow, SwitchRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Screen';
import { Footnote, Section } from '../../../components/ui/Section';
import { useFormatter, useOverview } from '../../../hooks/runtime-context';
import { usePayDraft } from '../../../hooks/use-pay-draft';
import {
  getAutoBreakExample,
  getOvertimeExample,
  getPayPeriodExample,
  getPremiumExample,
  getRoundingExample,
} from '../../../lib/format/pay-examples';
import {
  describeAutoBreak,
  describeOvertime,
  describePayPeriod,
  describePremium,
  describeRounding,
  formatPremiumAmount,
} from '../../../lib/format/pay-text';
import type { ScreenProps } from '../../navigation/routes';

export function PayRulesScreen({
  navigation,
  route: { params },
}: ScreenProps<'PayRules'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useOverview();
  const { rules, payPeriod, changeRules } = usePayDraft();
  const { overtime, autoBreak, rounding, premiums } = rules;
  const context = { ...params, formatter };
  const openPremium = (index: number): void =>
    navigation.navigate('PremiumRule', { ...params, index });

  /** A rule that is off says what it is for. One that is on shows its sentence and example. */
  function getRowText(
    name: 'overtime' | 'autoBreak' | 'rounding' | 'period',
    description: [sentence: string, example: string] | null,
  ): { title: string; subtitle: string; example?: string; value?: string } {
    const title = t(`pay.${name}.title`);
    if (!description) return { title, subtitle: t(`pay.${name}.hint`), value: t('common.off') };
    return { title, subtitle: description[0], example: description[1] };
  }

  return (
    <Page title={t('pay.title')} exit="back" onExit={navigation.goBack}>
      <Footnote>{t('pay.intro')}</Footnote>
      <RowGroup>
        <ListRow
          icon={TrendingUpIcon}
          {...getRowText(
            'overtime',
            overtime && [
              describeOvertime(overtime, formatter),
              getOvertimeExample(overtime, context),
            ],
          )}
          onPress={() => navigation.navigate('OvertimeRule', params)}
        />
        <ListRow
          icon={CoffeeIcon}
          {...getRowText(
            'autoBreak',
            autoBreak && [describeAutoBreak(autoBreak), getAutoBreakExample(autoBreak, context)],
          )}
          onPress={() => navigation.navigate('AutoBreakRule', params)}
        />
        <ListRow
          icon={ClockIcon}
          {...getRowText(
            'rounding',
            rounding && [describeRounding(rounding), getRoundingExample(rounding, context)],
          )}
          onPress={() => navigation.navigate('RoundingRule', params)}
        />
        <ListRow
          icon={CalendarRangeIcon}
          {...getRowText(
            'period',
            payPeriod && [
              describePayPeriod(payPeriod, formatter),
              getPayPeriodExample(payPeriod, today, formatter),
            ],
          )}
          onPress={() => navigation.navigate('PayPeriod')}
        />
      </RowGroup>
      <Section title={t('pay.premium.section')}>
        <RowGroup>
          {premiums.map((premium, index) => (
            <ListRow
              key={index}
              icon={MoonIcon}
              title={formatPremiumAmount(premium, params.currency, formatter)}
              subtitle={describePremium(premium, params.currency, formatter)}
              example={getPremiumExample(premium, context)}
              onPress={() => openPremium(index)}
            />
          ))}
          <ListRow
            icon={PlusIcon}
            title={t('pay.premium.add')}
            subtitle={t('pay.premium.hint')}
            onPress={() => openPremium(premiums.length)}
          />
          {overtime && premiums.length > 0 && (
            <SwitchRow
              title={t('pay.premium.onOvertime')}
              isOn={rules.premiumsApplyToOvertime}
              onChange={(premiumsApplyToOvertime) => changeRules({ premiumsApplyToOvertime })}
            />
          )}
        </RowGroup>
      </Section>
      <Footnote>{t('pay.saveHint')}</Footnote>
    </Page>
  );
}
