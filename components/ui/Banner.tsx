import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, size, space, type ColorName } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { IconButton } from './IconButton';
import { InfoIcon, TriangleAlertIcon, XIcon, type Icon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'card', border: 'border', title: 'text', body: 'textSecondary', action: 'link' },
  warning: {
    fill: 'warningFill',
    border: 'warningBorder',
    title: 'warning',
    body: 'warning',
    action: 'warning',
  },
  danger: {
    fill: 'dangerFill',
    border: 'dangerBorder',
    title: 'danger',
    body: 'danger',
    action: 'danger',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: Icon;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  body,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const toneColors = TONES[tone];
  const BannerIcon = icon ?? (tone === 'info' ? InfoIcon : TriangleAlertIcon);
  const frame = {
    backgroundColor: colors[toneColors.fill],
    borderColor: colors[toneColors.border],
    borderWidth: 1,
    borderRadius: radius.card,
  };
  return (
    <Row
      role={tone === 'info' ? undefined : 'alert'}
      style={[frame, { alignItems: 'flex-start', gap: 0 }]}
    >
      <Row
        grow
        gap="md"
        style={{
          alignItems: 'flex-start',
          padding: space.md + 2,
          paddingBottom: action ? 0 : space.md + 2,
          paddingRight: onDismiss ? 0 : space.lg,
        }}
      >
        <BannerIcon size={size.icon} color={colors[toneColors.body]} />
        <Column grow>
          <Text variant="detail" weight="semibold" color={toneColors.title}>
            {title}
          </Text>
          {body && (
            <Text variant="caption" color={toneColors.body}>
              {body}
            </Text>
          )}
          {action && (
            <Touchable onPress={action.onPress}>
              <Text variant="detail" weight="bold" color={toneColors.action}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Column>
      </Row>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          variant="plain"
          color={toneColors.body}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}
