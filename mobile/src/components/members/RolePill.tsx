import { useTranslation } from 'react-i18next';
import type { Teammate } from '../../stores/team';
import { Pill } from '../ui/Pill';

export function RolePill({ member: { role, status } }: { member: Teammate }) {
  const { t } = useTranslation();
  if (status === 'removed') return <Pill label={t('common.formerMember')} colour="red" />;
  return <Pill label={t(`common.roles.${role}`)} colour={role === 'admin' ? 'blue' : 'paper'} />;
}
