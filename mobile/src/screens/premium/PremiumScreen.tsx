import { toDay } from '@benchpot/domain/rules/days';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useHasUnappliedPurchase, usePremiumAvailability } from '../../api/premium';
import { BillingButtons } from '../../components/premium/BillingButtons';
import { Callout, Hint } from '../../components/ui/Callout';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { IconTile } from '../../components/ui/Icon';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useDates } from '../../i18n/formats';
import { useGoBack, useParams } from '../../navigation/hooks';
import { platform } from '../../platform';
import type { PremiumBilling } from '../../platform/premiumBilling';
import { useTeam } from '../../stores/team';

const FEATURES = [
  { name: 'goals', icon: Target, colour: 'lime' },
  { name: 'photos', icon: Camera, colour: 'purple' },
] as const;

function PremiumStatus() {
  const { t } = useTranslation();
  const { name, isPremium, premiumUntil } = useTeam();
  const dates = useDates();
  const detail = premiumUntil
    ? t(isPremium ? 'premium.activeUntil' : 'premium.endedOn', {
        date: dates.day(toDay(new Date(premiumUntil)), 'withYear'),
      })
    : t('premium.pitch');
  return (
    <HeroPanel
      label={name}
      value={t(isPremium ? 'premium.title' : 'premium.free')}
      detail={detail}
      trailing={<IconTile icon={Crown} colour={isPremium ? 'yellow' : 'paper'} size={56} />}
    />
  );
}

interface Props {
  /** Undefined unless both the app and the server have a billing adapter. */
  billing: PremiumBilling | undefined;
  hasUnappliedPurchase: boolean;
}

function PremiumOffer({ billing, hasUnappliedPurchase }: Props) {
  const { t } = useTranslation();
  const { isAdmin, isPremium } = useTeam();
  const goBack = useGoBack();
  const params = useParams<'Premium'>();
  const requestedFeature = FEATURES.find(({ name }) => name === params.feature)?.name;

  return (
    <Screen
      title={t('premium.title')}
      footer={
        isAdmin &&
        billing && <BillingButtons billing={billing} onActivated={requestedFeature && goBack} />
      }
    >
      <PremiumStatus />
      {!isPremium && (
        <>
          {requestedFeature && (
            <Callout
              icon={Crown}
              colour="yellow"
              message={t(`premium.reasons.${requestedFeature}`)}
            />
          )}
          {billing && hasUnappliedPurchase && <Callout message={t('premium.unapplied')} />}
          {!isAdmin && <Callout message={t('premium.adminsOnly')} />}
          {isAdmin && !billing && (
            <Callout title={t('premium.notConnectedTitle')} message={t('premium.notConnected')} />
          )}
        </>
      )}
      <Section title={t('premium.included')}>
        <RowGroup>
          {FEATURES.map(({ name, icon, colour }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} colour={colour} />}
              title={t(`premium.${name}Title`)}
              detail={t(`premium.${name}Detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('premium.alwaysFree')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Check} colour="green" />}
            title={t('premium.freeTitle')}
            detail={t('premium.freeDetail')}
          />
        </RowGroup>
      </Section>
      {isAdmin && billing && (
        <Hint>{t(isPremium ? 'premium.cancelHint' : 'premium.priceHint')}</Hint>
      )}
      <Hint>{t('premium.lapseHint')}</Hint>
    </Screen>
  );
}

export default function PremiumScreen() {
  const { t } = useTranslation();
  const availability = usePremiumAvailability();
  const hasUnappliedPurchase = useHasUnappliedPurchase();
  return (
    <LoadedScreen
      title={t('premium.title')}
      read={availability}
      skeleton={{ cards: [112], rows: 3 }}
    >
      {({ canVerifyPurchases }) => (
        <PremiumOffer
          billing={canVerifyPurchases ? platform().billing : undefined}
          hasUnappliedPurchase={hasUnappliedPurchase}
        />
      )}
    </LoadedScreen>
  );
}
