import { Button, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetButton, WidgetSnapshot } from '../lib/services/widgets';

// Babel replaces this function with its source text, which the widget extension evaluates. Only its
// parameters and the unaliased @expo/ui exports are in scope there, so its helpers are nested.
function ShiftWidgetLayout(
  props: WidgetSnapshot | Record<string, undefined>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  // The placeholder entry has no props, and so no strings or colours from the app.
  if (props.state === undefined) {
    return (
      <Text modifiers={[foregroundStyle('#FFFFFF'), containerBackground('#01304A', 'widget')]}>
        Open app to add a job
      </Text>
    );
  }

  const snapshot = props as WidgetSnapshot;
  const { colors } = snapshot;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isActive = snapshot.runningShiftId !== undefined;
  const buttons = isSmall ? snapshot.buttons.slice(0, snapshot.smallButtonCount) : snapshot.buttons;
  // A tinted home screen draws every colour as one, so a solid button would hide its label.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  function renderLabel(text: string, size: number, color: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight: 'semibold' }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderTimer(
    originUtc: number | undefined,
    text: string,
    size: number,
    alignment: 'leading' | 'trailing',
  ): ReactElement {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.text),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment(alignment),
    ];
    return originUtc === undefined ? (
      <Text modifiers={modifiers}>{text}</Text>
    ) : (
      <Text date={new Date(originUtc)} dateStyle="timer" modifiers={modifiers} />
    );
  }

  function renderButton(button: WidgetButton): ReactElement {
    const symbols = {
      start: 'play.fill',
      break: 'cup.and.saucer',
      stop: 'stop.fill',
      open: 'arrow.up.forward',
    } as const;
    const isSolid = button.isPrimary && isFullColor;
    const ink = isSolid ? colors.background : colors.text;
    const content = (
      <HStack
        spacing={6}
        modifiers={[
          frame({ maxWidth: 400, minHeight: 44 }),
          background(isSolid ? colors.text : colors.fill),
          clipShape('capsule'),
        ]}
      >
        <Image systemName={symbols[button.icon]} size={13} color={ink} />
        {(!isSmall || buttons.length === 1) && renderLabel(button.label, 14, ink)}
      </HStack>
    );
    const modifiers = [buttonStyle('plain'), accessibilityLabel(button.accessibilityLabel)];
    return button.url === undefined ? (
      <Button key={button.label} target={button.target} modifiers={modifiers}>
        {content}
      </Button>
    ) : (
      <Link key={button.label} destination={button.url} modifiers={modifiers}>
        {content}
      </Link>
    );
  }

  const status = renderLabel(
    snapshot.statusText,
    12,
    snapshot.isWarning ? colors.warning : colors.muted,
  );
  const title = isActive ? (
    <HStack spacing={6} modifiers={[accessibilityLabel(snapshot.accessibilityLabel)]}>
      <Image systemName="circle.fill" size={9} color={snapshot.colorHex} />
      {renderLabel(snapshot.jobName, 14, colors.text)}
    </HStack>
  ) : (
    renderLabel(snapshot.todayLabel.toUpperCase(), 11, colors.muted)
  );
  const todayLine = (
    <HStack spacing={4}>
      {renderLabel(snapshot.todayLabel, 12, colors.muted)}
      {renderTimer(snapshot.todayOriginUtc, snapshot.todayText, 12, 'leading')}
    </HStack>
  );
  const todayColumn = (
    <VStack
      alignment="trailing"
      spacing={2}
      modifiers={[frame({ maxWidth: 110, alignment: 'trailing' })]}
    >
      {renderLabel(snapshot.todayLabel.toUpperCase(), 11, colors.muted)}
      {renderTimer(snapshot.todayOriginUtc, snapshot.todayText, 16, 'trailing')}
      {status}
    </VStack>
  );
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(colors.background, 'widget'), widgetURL(snapshot.url)]}
    >
      <HStack alignment="top">
        <VStack alignment="leading" spacing={0}>
          {title}
          {renderTimer(
            snapshot.workedOriginUtc,
            isActive ? snapshot.workedText : snapshot.todayText,
            isSmall ? 26 : 38,
            'leading',
          )}
          {(!isActive || (isSmall && snapshot.state !== 'running')) && status}
          {isActive && isSmall && todayLine}
        </VStack>
        <Spacer minLength={0} />
        {isActive && !isSmall && todayColumn}
      </HStack>
      <Spacer minLength={0} />
      <HStack spacing={8}>{buttons.map(renderButton)}</HStack>
    </VStack>
  );
}

export const shiftWidget = createWidget<WidgetSnapshot>('ShiftWidget', ShiftWidgetLayout);
