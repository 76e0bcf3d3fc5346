import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { LockIcon } from '../../components/ui/icons';
import { useIsReadOnly } from '../../hooks/use-access';

/** Renders nothing unless the app is read-only. */
export function ReadOnlyBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsReadOnly()) return null;
  const action = { label: t('paywall.seePlans'), onPress: () => navigation.navigate('Paywall') };
  return (
    <Banner
      icon={LockIcon}
      title={t('paywall.readOnlyTitle')}
      body={t('paywall.readOnlyBody')}
      action={action}
    />
  );
}
