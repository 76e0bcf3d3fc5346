import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { space } from '../../lib/theme/tokens';
import type { ScreenProps } from '../navigation/routes';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.page}`, { returnObjects: true });
  return (
    <Page title={title} exit="back" onExit={navigation.goBack}>
      <Card style={{ gap: space.xl }}>
        {sections.map(({ heading, body }) => (
          <Column key={heading} gap="xs">
            <Text role="heading" variant="label">
              {heading}
            </Text>
            <Text color="textSecondary">{body}</Text>
          </Column>
        ))}
      </Card>
    </Page>
  );
}
