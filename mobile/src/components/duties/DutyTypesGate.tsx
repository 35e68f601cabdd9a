import type { DutyType } from '@benchpot/domain/contract/duties';
import type { ReactNode } from 'react';
import { useDutyTypes } from '../../api/duties';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { NoDutyTypes } from './NoDutyTypes';

export interface DutyTypeChoices {
  dutyTypes: DutyType[];
  initialType: DutyType;
}

interface Props {
  title: string;
  /** Selected at first, and offered even if it is archived. */
  initialTypeId?: string;
  children: (choices: DutyTypeChoices) => ReactNode;
}

/** Renders a loading, failed or empty screen until there is a duty type to assign. */
export function DutyTypesGate({ title, initialTypeId, children }: Props) {
  const read = useDutyTypes();
  const allTypes = read.data?.items ?? [];
  const dutyTypes = allTypes.filter(({ id, archived }) => !archived || id === initialTypeId);
  const initialType = dutyTypes.find(({ id }) => id === initialTypeId) ?? dutyTypes[0];
  if (initialType) return children({ dutyTypes, initialType });
  return (
    <Screen title={title}>
      <Loaded read={read} skeleton={{ cards: [48, 48] }}>
        {() => <NoDutyTypes />}
      </Loaded>
    </Screen>
  );
}
