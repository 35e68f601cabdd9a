import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';
import { useLazyComponent } from '../ui/useLazyComponent';

const loadCard = () => import('../calendar/NextEventCard');

/** Only a wide window shows the card, so the calendar's code is not loaded at startup. */
export function LazyNextEventCard() {
  const { t } = useTranslation();
  const { Component, hasFailed, retry } = useLazyComponent(loadCard);
  if (Component) return <Component />;
  if (!hasFailed) return null;
  return (
    <Callout
      message={t('kitty.nextEventFailed')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
