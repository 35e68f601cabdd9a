import type { DutyType } from '@benchpot/domain/contract/duties';
import { foldText } from '@benchpot/domain/rules/names';
import { useTranslation } from 'react-i18next';
import { useCreateDutyType } from '../../api/duties';
import { showSuccess } from '../../feedback/toasts';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Inline } from '../ui/Stack';
import { DUTY_ICONS } from './DutyIcon';

const STARTERS = [
  { icon: 'car', assigneeCount: 3 },
  { icon: 'shirt', assigneeCount: 1 },
  { icon: 'flag', assigneeCount: 1 },
  { icon: 'drinks', assigneeCount: 2 },
  { icon: 'food', assigneeCount: 1 },
  { icon: 'equipment', assigneeCount: 2 },
] as const;

/** Common duty types that the team does not have yet, by name or by icon. */
export function StarterDutyTypes({ dutyTypes }: { dutyTypes: readonly DutyType[] }) {
  const { t } = useTranslation();
  const create = useCreateDutyType();
  const usedNames = dutyTypes.map(dutyType => foldText(dutyType.name));
  const usedIcons = dutyTypes.map(dutyType => dutyType.icon);
  const starters = STARTERS.map(starter => ({
    ...starter,
    name: t(`duties.starters.${starter.icon}`),
  })).filter(({ name, icon }) => !usedNames.includes(foldText(name)) && !usedIcons.includes(icon));

  if (starters.length === 0) return null;
  return (
    <Section title={t('duties.startersTitle')}>
      <Inline gap={8} wrap>
        {starters.map(starter => (
          <Chip
            key={starter.icon}
            icon={DUTY_ICONS[starter.icon].icon}
            label={starter.name}
            onPress={() =>
              create.send(starter, () => showSuccess(t('duties.typeAdded', { duty: starter.name })))
            }
          />
        ))}
      </Inline>
    </Section>
  );
}
