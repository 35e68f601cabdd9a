import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { describeFailure } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';
import { Empty } from './Empty';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (isRefusal(error, 'notFound')) {
    return (
      <Empty
        icon={TriangleAlert}
        title={t('common.goneTitle')}
        message={describeFailure(error)}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  const action = { label: t('common.retry'), onPress: onRetry };
  return isRefusal(error, 'noConnection') ? (
    <Empty
      icon={WifiOff}
      title={t('errors.noConnection')}
      message={t('common.offlineUnseen')}
      action={action}
    />
  ) : (
    <Empty
      icon={TriangleAlert}
      colour="red"
      title={t('common.failedTitle')}
      message={describeFailure(error)}
      action={action}
    />
  );
}

interface Props<Data> {
  read: Read<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** The loading and failed states of a read. What is cached stays up, unless it is gone for good. */
export function Loaded<Data>({ read: { data, error, refetch }, skeleton, children }: Props<Data>) {
  if (data !== undefined && !isRefusal(error, 'notFound')) return children(data);
  return error ? <Failed error={error} onRetry={refetch} /> : <Skeleton {...skeleton} />;
}
