import { useState, type ReactElement } from 'react';
import { LimitMeter } from '../components/limits/LimitMeter';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card, HeroCard, RowGroup } from '../components/ui/Card';
import { Chip, ChipGroup } from '../components/ui/Chip';
import { ErrorState } from '../components/ui/EmptyState';
import { BellIcon, PlusIcon, TrashIcon } from '../components/ui/icons';
import { ListRow, SwitchRow } from '../components/ui/ListRow';
import { OptionRow } from '../components/ui/OptionRow';
import { ProgressStatus } from '../components/ui/ProgressStatus';
import { Page } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { NumberRow, TextField } from '../components/ui/TextField';
import { JOB_COLORS } from '../lib/domain/job';
import type { LimitStatus } from '../lib/domain/limits';
import { HOUR_MS } from '../lib/domain/time';
import { textStyles, type TextVariant } from '../lib/theme/tokens';

const LIMIT: LimitStatus = {
  jobId: 'job',
  period: 'day',
  limitMin: 360,
  periodKey: '',
  periodEndUtc: 0,
  remainingMs: 2.8 * HOUR_MS,
};

/** Every part of the design system, in the current colour scheme. */
export function Gallery({ onExit }: { onExit(): void }): ReactElement {
  const [isOn, setIsOn] = useState(true);
  const [text, setText] = useState('');
  const toggle = (): void => setIsOn(!isOn);
  return (
    <Page title="Gallery" exit="close" onExit={onExit}>
      <HeroCard>
        <LimitMeter status={LIMIT} />
        <LimitMeter status={{ ...LIMIT, period: 'week', remainingMs: -0.2 * HOUR_MS }} />
        <Button variant="onHero" label="On the navy card" onPress={toggle} />
        <Button variant="onHeroSecondary" label="Secondary" onPress={toggle} />
      </HeroCard>
      <Section title="Buttons">
        <Button icon={PlusIcon} label="Primary" onPress={toggle} />
        {(['secondary', 'destructive', 'link', 'dangerLink'] as const).map((variant) => (
          <Button key={variant} variant={variant} label={variant} onPress={toggle} />
        ))}
        <Button label="Loading" isLoading onPress={toggle} />
        <Button label="Disabled" isDisabled onPress={toggle} />
      </Section>
      <Section title="Fields and rows">
        <TextField
          label="Name"
          placeholder="Placeholder"
          value={text}
          onChangeText={setText}
          error={text ? null : 'A message sits beside its cause.'}
        />
        <RowGroup>
          <ListRow icon={BellIcon} title="Row" subtitle="Subtitle" value="Value" onPress={toggle} />
          <NumberRow
            label="Number"
            placeholder="None"
            suffix="h"
            value={text}
            onChangeText={setText}
          />
          <SwitchRow title="Switch" isOn={isOn} onChange={setIsOn} />
          <OptionRow label="Option" color={JOB_COLORS.teal} isSelected={isOn} onPress={toggle} />
          <ListRow icon={TrashIcon} title="Destructive" isDestructive onPress={toggle} />
        </RowGroup>
        <ChipGroup>
          <Chip label="Selected" isSelected={isOn} onPress={toggle} />
          <Chip
            label="With a colour"
            color={JOB_COLORS.violet}
            isSelected={!isOn}
            onPress={toggle}
          />
        </ChipGroup>
      </Section>
      <Section title="Feedback">
        {(['info', 'warning', 'danger'] as const).map((tone) => (
          <Banner
            key={tone}
            tone={tone}
            title={tone}
            body="Colour comes with an icon and words."
            action={{ label: 'Action', onPress: toggle }}
            onDismiss={toggle}
          />
        ))}
        <ProgressStatus label="Progress" fraction={0.4} />
        <Skeleton hasSummary rowCount={1} />
        <ErrorState onRetry={toggle} />
      </Section>
      <Section title="Type">
        <Card>
          {(Object.keys(textStyles) as TextVariant[]).map((variant) => (
            <Text key={variant} variant={variant}>
              {variant}
            </Text>
          ))}
        </Card>
      </Section>
    </Page>
  );
}
