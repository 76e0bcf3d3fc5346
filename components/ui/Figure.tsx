import type { ReactElement, ReactNode } from 'react';
import { useFormatter } from '../../hooks/runtime-context';
import type { Money } from '../../lib/domain/money';
import { Column } from './Layout';
import { Text, type TextProps } from './Text';

interface FigureProps {
  label: string;
  isOnHero?: boolean;
  isTrailing?: boolean;
  children: ReactNode;
}

/** A label above one or more figures. */
export function Figure({ label, isOnHero, isTrailing, children }: FigureProps): ReactElement {
  return (
    <Column
      accessible
      gap="xxs"
      style={{ flexGrow: 1, flexShrink: 1, alignItems: isTrailing ? 'flex-end' : 'flex-start' }}
    >
      <Text
        variant="eyebrow"
        color={isOnHero ? 'onHeroMuted' : 'textMuted'}
        align={isTrailing ? 'right' : undefined}
      >
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** A longer amount would not fit a narrow screen at the larger sizes, and must never be cut. */
const MAX_LARGE_AMOUNT_LENGTH = 13;

/** One line per currency. Amounts in different currencies are never added. */
export function EarningsLines({
  earnings,
  variant,
  ...props
}: TextProps & { earnings: readonly Money[] }): ReactElement {
  const texts = useFormatter().formatTotals(earnings);
  const isLong = texts.some((text) => text.length > MAX_LARGE_AMOUNT_LENGTH);
  return (
    <>
      {texts.map((text) => (
        <Text key={text} variant={isLong ? 'compactLabel' : variant} isNumeric {...props}>
          {text}
        </Text>
      ))}
    </>
  );
}
