import type { Kitty } from '@benchpot/domain/contract/kitty';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { dismissSetup, useIsSetupDismissed } from '../../stores/dismissedSetup';
import { useTeam } from '../../stores/team';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Meter } from '../ui/Meter';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Setup = NonNullable<Kitty['setup']>;

function useSetupSteps({ hasOpeningBalance = false, hasFineRules = false }: Partial<Setup>) {
  const navigator = useNavigator();
  const team = useTeam();
  const accountCount = team.members.filter(member => member.hasAccount).length;
  const needsInvite = team.members.length > 1 && accountCount === 1;
  return [
    {
      name: needsInvite ? 'invite' : 'members',
      icon: UserPlus,
      isDone: accountCount > 1,
      open: () => navigator.navigate(needsInvite ? 'Invite' : 'Members'),
    },
    {
      name: 'openingBalance',
      icon: PiggyBank,
      isDone: hasOpeningBalance,
      open: () => navigator.navigate('NewCashEntry', { kind: 'opening' }),
    },
    {
      name: 'bankDetails',
      icon: Landmark,
      isDone: team.iban !== null,
      open: () => navigator.navigate('BankDetails'),
    },
    {
      name: 'fineRules',
      icon: ListChecks,
      isDone: hasFineRules,
      open: () => navigator.navigate('Tabs', { screen: 'Fines', params: { view: 'rules' } }),
    },
    { name: 'firstFine', icon: Gavel, isDone: false, open: () => navigator.navigate('GiveFine') },
  ] as const;
}

function StepList({ steps }: { steps: readonly ReturnType<typeof useSetupSteps>[number][] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {steps.map(({ name, icon, isDone, open }) => (
        <ListRow
          key={name}
          leading={
            isDone ? (
              <IconTile icon={Check} colour="green" />
            ) : (
              <IconTile icon={icon} colour="yellow" />
            )
          }
          title={t(`kitty.setup.steps.${name}.title`)}
          detail={isDone ? null : t(`kitty.setup.steps.${name}.detail`)}
          badge={isDone && <Pill label={t('common.done')} colour="green" />}
          chevron={!isDone}
          onPress={open}
        />
      ))}
    </RowGroup>
  );
}

/**
 * The steps that an admin skipped before the first charge. Once something is collected, only the
 * opening balance remains, because the pot is wrong without it.
 */
export function SkippedSetupSteps({ kitty }: { kitty: Kitty }) {
  const { t } = useTranslation();
  const team = useTeam();
  const isDismissed = useIsSetupDismissed(team.id);
  const skippedSteps = useSetupSteps({
    hasOpeningBalance: !kitty.needsOpeningBalance,
    hasFineRules: !kitty.needsFineRules,
  }).filter(({ name, isDone }) => !isDone && name !== 'firstFine');
  const steps = skippedSteps.filter(
    ({ name }) => kitty.collectedCents === 0 || name === 'openingBalance',
  );
  if (isDismissed || steps.length === 0) return null;
  return (
    <Section
      title={t('kitty.setup.title')}
      action={{ label: t('kitty.setup.dismiss'), onPress: () => dismissSetup(team.id) }}
    >
      <StepList steps={steps} />
    </Section>
  );
}

export function SetupChecklist({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const team = useTeam();
  const steps = useSetupSteps(setup);
  const doneCount = steps.filter(step => step.isDone).length;
  const progress = t('kitty.setup.progress', { done: doneCount, total: steps.length });

  return (
    <>
      <Panel colour="blue" raised>
        <Stack gap={2}>
          <Text variant="label" colour="paper">
            {progress}
          </Text>
          <Text variant="figure" colour="paper" role="heading" aria-level={2}>
            {t('kitty.setup.title')}
          </Text>
          <Text colour="paper">{t('kitty.setup.message', { team: team.name })}</Text>
        </Stack>
        <Meter
          label={progress}
          total={steps.length}
          parts={[{ value: doneCount, colour: 'green' }]}
        />
      </Panel>
      <StepList steps={steps} />
    </>
  );
}
