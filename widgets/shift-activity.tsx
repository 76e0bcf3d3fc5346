import { Button, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetButton, WidgetSnapshot } from '../lib/services/widgets';

// Serialized like the widget's layout, so the two cannot share helpers.
function ShiftActivityLayout(snapshot: WidgetSnapshot): LiveActivityLayout {
  'widget';
  const { colors, workedOriginUtc } = snapshot;

  function renderTimer(size: number, maxWidth: number): ReactElement {
    // A timer text takes all the width that it is offered, which would stretch the Dynamic Island.
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.text),
      lineLimit(1),
      minimumScaleFactor(0.6),
      frame({ maxWidth }),
    ];
    return workedOriginUtc === undefined ? (
      <Text modifiers={modifiers}>{snapshot.workedText}</Text>
    ) : (
      <Text date={new Date(workedOriginUtc)} dateStyle="timer" modifiers={modifiers} />
    );
  }

  function renderButton(button: WidgetButton): ReactElement {
    const symbols = {
      start: 'play.fill',
      break: 'cup.and.saucer',
      stop: 'stop.fill',
      open: 'arrow.up.forward',
    } as const;
    const content = (
      <HStack
        modifiers={[
          frame({ width: 52, height: 52 }),
          background(button.isPrimary ? colors.text : colors.fill),
          clipShape('circle'),
        ]}
      >
        <Image
          systemName={symbols[button.icon]}
          size={16}
          color={button.isPrimary ? colors.background : colors.text}
        />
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

  const stateIcon = (
    <Image
      systemName={snapshot.onBreak ? 'pause.circle.fill' : 'timer'}
      size={16}
      color={snapshot.colorHex}
      modifiers={[accessibilityLabel(snapshot.accessibilityLabel)]}
    />
  );
  const content = (
    <HStack spacing={8}>
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={6}>
          {stateIcon}
          <Text
            modifiers={[
              font({ size: 15, weight: 'semibold' }),
              foregroundStyle(colors.text),
              lineLimit(1),
            ]}
          >
            {snapshot.jobName}
          </Text>
        </HStack>
        {renderTimer(32, 200)}
        <Text
          modifiers={[
            font({ size: 13 }),
            foregroundStyle(snapshot.isWarning ? colors.warning : colors.muted),
            lineLimit(1),
          ]}
        >
          {snapshot.statusText}
        </Text>
      </VStack>
      <Spacer minLength={0} />
      {snapshot.buttons.map(renderButton)}
    </HStack>
  );
  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        {content}
      </VStack>
    ),
    expandedBottom: content,
    compactLeading: stateIcon,
    compactTrailing: renderTimer(14, 60),
    minimal: stateIcon,
  };
}

export const shiftActivity = createLiveActivity<WidgetSnapshot>(
  'ShiftActivity',
  ShiftActivityLayout,
);
