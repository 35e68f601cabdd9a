import type { DutyType } from '@benchpot/domain/contract/duties';
import type { ReactNode } from 'react';
import { useDutyTypes } from '../../api/duties';
import { AdminOnly } from '../team/AdminOnly';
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

/** Renders the screen in `children` once the user is an admin with a duty type to assign. */
export function DutyTypesGuard({ title, initialTypeId, children }: Props) {
  const read = useDutyTypes();
  const allTypes = read.data?.items ?? [];
  const dutyTypes = allTypes.filter(({ id, archived }) => !archived || id === initialTypeId);
  const initialType = dutyTypes.find(({ id }) => id === initialTypeId) ?? dutyTypes[0];
  return (
    <AdminOnly title={title}>
      {initialType ? (
        children({ dutyTypes, initialType })
      ) : (
        <Screen title={title}>
          <Loaded read={read} skeleton={{ fields: 3 }}>
            {() => <NoDutyTypes />}
          </Loaded>
        </Screen>
      )}
    </AdminOnly>
  );
}
