import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Empty } from '../ui/Empty';
import { Screen } from '../ui/Screen';

/** Renders the screen in `children` for an admin, and an explanation for any other member. */
export function AdminOnly({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (useTeam().isAdmin) return children;
  return (
    <Screen title={title}>
      <Empty
        icon={Lock}
        title={t('teams.adminOnlyTitle')}
        message={t('teams.adminOnlyMessage')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
