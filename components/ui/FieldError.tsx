import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { size, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { TriangleAlertIcon } from './icons';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  const colors = useColors();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Row style={{ alignItems: 'flex-start', paddingBottom: space.xs }}>
      <TriangleAlertIcon
        size={size.smallIcon}
        color={colors.danger}
        style={{ flexShrink: 0, marginTop: 1 }}
      />
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
