import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '../../components/ui/Card';
import { ColorDot } from '../../components/ui/ColorMarks';
import { CoffeeIcon, PlayIcon, SquareIcon } from '../../components/ui/icons';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useClockValue } from '../../hooks/runtime-context';
import { formatTimer } from '../../lib/format/duration';
import type { WidgetButton, WidgetSnapshot } from '../../lib/services/widgets';
import { radius, space } from '../../lib/theme/tokens';

const ICONS = { start: PlayIcon, break: CoffeeIcon, stop: SquareIcon, open: null };

interface WidgetPreviewProps {
  snapshot: WidgetSnapshot;
  size: 'small' | 'medium';
  onPress(button: WidgetButton): void;
}

function useTimerText(originUtc: number | undefined, staticText: string): string {
  return useClockValue((now) =>
    originUtc === undefined ? staticText : Object.values(formatTimer(now - originUtc)).join(''),
  );
}

/** Draws the published snapshot in the arrangement of the native layouts. */
export function WidgetPreview({ snapshot, size, onPress }: WidgetPreviewProps): ReactElement {
  const { colors, jobName, statusText, todayLabel } = snapshot;
  const workedText = useTimerText(snapshot.workedOriginUtc, snapshot.workedText);
  const todayText = useTimerText(snapshot.todayOriginUtc, snapshot.todayText);
  const isSmall = size === 'small';
  const buttons = isSmall ? snapshot.buttons.slice(0, snapshot.smallButtonCount) : snapshot.buttons;
  const statusColor = snapshot.isWarning ? 'heroDanger' : 'onHeroMuted';
  return (
    <HeroCard
      style={{
        width: isSmall ? 164 : 348,
        height: 164,
        padding: space.lg,
        gap: 0,
        justifyContent: 'space-between',
        backgroundColor: colors.background,
      }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <Row gap="xs">
            {jobName !== '' && <ColorDot color={snapshot.colorHex} />}
            <Text variant="caption" weight="semibold" color="onHero" numberOfLines={1}>
              {jobName || todayLabel}
            </Text>
          </Row>
          <Text variant="display" color="onHero" isNumeric>
            {jobName ? workedText : todayText}
          </Text>
          <Text variant="micro" color={statusColor} numberOfLines={1}>
            {statusText}
          </Text>
          {isSmall && jobName !== '' && (
            <Text
              variant="micro"
              color="onHeroMuted"
              isNumeric
            >{`${todayLabel} ${todayText}`}</Text>
          )}
        </Column>
        {!isSmall && jobName !== '' && (
          <View>
            <Text variant="eyebrow" color="onHeroMuted" align="right">
              {todayLabel}
            </Text>
            <Text variant="label" color="onHero" align="right" isNumeric>
              {todayText}
            </Text>
          </View>
        )}
      </Row>
      <Row>
        {buttons.map((button) => {
          const ButtonIcon = ICONS[button.icon];
          const ink = button.isPrimary ? colors.background : colors.text;
          return (
            <Touchable
              key={button.label}
              aria-label={button.accessibilityLabel}
              onPress={() => onPress(button)}
              style={{
                flex: 1,
                borderRadius: radius.full,
                backgroundColor: button.isPrimary ? colors.text : colors.fill,
              }}
            >
              <Row gap="xs" style={{ justifyContent: 'center', paddingHorizontal: space.sm }}>
                {ButtonIcon && (
                  <ButtonIcon size={14} color={ink} fill={button.icon === 'break' ? 'none' : ink} />
                )}
                {(!isSmall || buttons.length === 1) && (
                  <Text
                    variant="caption"
                    weight="semibold"
                    numberOfLines={1}
                    style={{ color: ink }}
                  >
                    {button.label}
                  </Text>
                )}
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </HeroCard>
  );
}
