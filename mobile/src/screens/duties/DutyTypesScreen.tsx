import type { DutyType } from '@benchpot/domain/contract/duties';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDutyTypes, useUpdateDutyType } from '../../api/duties';
import { DutyIcon } from '../../components/duties/DutyIcon';
import { EditDutyTypeSheet, NewDutyTypeSheet } from '../../components/duties/DutyTypeSheets';
import { StarterDutyTypes } from '../../components/duties/StarterDutyTypes';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { showSuccess } from '../../feedback/toasts';

function ActiveTypeRow({ dutyType }: { dutyType: DutyType }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<DutyIcon icon={dutyType.icon} />}
        title={dutyType.name}
        detail={t('duties.peoplePerTurn', { count: dutyType.assigneeCount })}
        chevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditDutyTypeSheet dutyType={dutyType} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function ArchivedTypeRow({ dutyType: { id, name, icon } }: { dutyType: DutyType }) {
  const { t } = useTranslation();
  const update = useUpdateDutyType();
  const restoreType = () =>
    update.send({ dutyTypeId: id, archived: false }, () =>
      showSuccess(t('duties.restored', { duty: name })),
    );
  return (
    <ListRow
      leading={<DutyIcon icon={icon} />}
      title={name}
      controls={
        <Button
          compact
          look="plain"
          label={t('duties.restore')}
          spokenLabel={t('duties.restoreType', { duty: name })}
          busy={update.isPending}
          onPress={restoreType}
        />
      }
    />
  );
}

function DutyTypeLists({ dutyTypes }: { dutyTypes: DutyType[] }) {
  const { t } = useTranslation();
  const activeTypes = dutyTypes.filter(dutyType => !dutyType.archived);
  const archivedTypes = dutyTypes.filter(dutyType => dutyType.archived);
  return (
    <>
      {activeTypes.length > 0 ? (
        <Section title={t('duties.activeTypes')}>
          <RowGroup>
            {activeTypes.map(dutyType => (
              <ActiveTypeRow key={dutyType.id} dutyType={dutyType} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <Empty
          icon={ClipboardList}
          colour="purple"
          title={t('duties.chooseTypesTitle')}
          message={t('duties.chooseTypesMessage')}
        />
      )}
      <StarterDutyTypes dutyTypes={dutyTypes} />
      {archivedTypes.length > 0 && (
        <Section title={t('duties.archivedTypes')}>
          <RowGroup>
            {archivedTypes.map(dutyType => (
              <ArchivedTypeRow key={dutyType.id} dutyType={dutyType} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function DutyTypesEditor() {
  const { t } = useTranslation();
  const dutyTypes = useDutyTypes();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('duties.types')}
      footer={<Button icon={Plus} label={t('duties.newType')} onPress={() => setIsAdding(true)} />}
    >
      <Loaded read={dutyTypes} skeleton={{ rows: 4 }}>
        {({ items }) => <DutyTypeLists dutyTypes={items} />}
      </Loaded>
      {isAdding && <NewDutyTypeSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export default function DutyTypesScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('duties.types')}>
      <DutyTypesEditor />
    </AdminOnly>
  );
}
