import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/Card';
import { Page } from '../../../components/ui/Screen';
import { Footnote } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useLeaveGuard } from '../../flows/use-leave-guard';

interface RulePageProps<Rule> {
  title: string;
  note: string;
  /** The rule as the fields define it, or null while one of them is invalid. */
  rule: Rule | null;
  describe(rule: Rule): { sentence: string; example: string };
  /** Present if the rule is on, and so can be turned off. */
  removeLabel: string | undefined;
  /** Receives null when the rule is turned off. */
  onChange(rule: Rule | null): void;
  children: ReactNode;
}

/** Shows one rule as a sentence with a worked example, above the fields that define it. */
export function RulePage<Rule>({
  title,
  note,
  rule,
  describe,
  removeLabel,
  onChange,
  children,
}: RulePageProps<Rule>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialRule] = useState(rule);
  const leave = useLeaveGuard(!dequal(rule, initialRule));
  const description = rule && describe(rule);

  function finish(nextRule: Rule | null): void {
    onChange(nextRule);
    leave();
  }

  return (
    <Page
      title={title}
      exit="back"
      onExit={navigation.goBack}
      footer={<Button label={t('common.done')} isDisabled={!rule} onPress={() => finish(rule)} />}
    >
      <HeroCard accessible>
        <Text variant="title" color="onHero">
          {description?.sentence ?? t('pay.incomplete')}
        </Text>
        {description && (
          <Text variant="detail" color="onHeroMuted" isNumeric>
            {description.example}
          </Text>
        )}
      </HeroCard>
      {children}
      <Footnote>{note}</Footnote>
      {removeLabel && (
        <Button variant="dangerLink" label={removeLabel} onPress={() => finish(null)} />
      )}
    </Page>
  );
}
