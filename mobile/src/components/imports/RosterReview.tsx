import type { RosterMember, RosterPreview } from '@benchpot/domain/contract/imports';
import { sumOf } from '@benchpot/domain/rules/amounts';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmRoster } from '../../api/imports';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { Callout, Hint } from '../ui/Callout';
import { SwitchRow } from '../ui/Choices';
import { HeroPanel } from '../ui/HeroPanel';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { FileNotes } from './FileNotes';
import { ImportFooter } from './ImportFooter';

type InvalidRow = RosterPreview['invalidRows'][number];
type RosterItem = { id: string } & (InvalidRow | RosterMember);

function getGroup(item: RosterItem) {
  if ('message' in item) return 'invalid';
  return item.memberId ? 'existing' : 'new';
}

function RosterRow({ item }: { item: RosterItem }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { name, rowNumber: number } = item;
  if ('message' in item) {
    return (
      <ListRow
        leading={<IconTile icon={TriangleAlert} colour="red" />}
        title={
          name
            ? t('imports.roster.namedRow', { number, name })
            : t('imports.roster.row', { number })
        }
        detail={item.message}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar of={{ id: item.memberId ?? name, name }} />}
      title={name}
      detail={item.isAlreadyCharged ? t('imports.roster.alreadyCharged') : item.email}
      amount={
        item.owesCents > 0 && !item.isAlreadyCharged ? formatMoney(item.owesCents) : undefined
      }
    />
  );
}

function RosterNotes({ invalidRows, owesHeading, ignoredHeadings }: RosterPreview) {
  const { t } = useTranslation();
  return (
    <>
      {!!owesHeading && <Hint>{t('imports.roster.owesColumn', { heading: owesHeading })}</Hint>}
      {ignoredHeadings.length > 0 && (
        <Hint>{t('imports.roster.ignoredColumns', { headings: ignoredHeadings.join(', ') })}</Hint>
      )}
      {invalidRows.length > 0 && (
        <Callout
          colour="yellow"
          icon={TriangleAlert}
          title={t('imports.roster.invalidTitle', { count: invalidRows.length })}
          message={t('imports.roster.invalidMessage')}
        />
      )}
    </>
  );
}

function useSubmitLabel(count: number, owedCents: number) {
  const { t } = useTranslation();
  const amount = useMoney()(owedCents);
  if (count > 0)
    return t(owedCents > 0 ? 'imports.roster.addWithDebt' : 'imports.roster.add', {
      count,
      amount,
    });
  return owedCents > 0
    ? t('imports.roster.bringForward', { amount })
    : t('imports.roster.nothingNew');
}

export function RosterReview({
  preview,
  onRestart,
}: {
  preview: RosterPreview;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const navigator = useNavigator();
  const confirmRoster = useConfirmRoster();
  const [sendInvites, setSendInvites] = useState(false);
  const { members, invalidRows, canSendInvites } = preview;
  const newMembers = members.filter(member => !member.memberId);
  const emailCount = newMembers.filter(member => member.email).length;
  const owedCents = sumOf(members, member => (member.isAlreadyCharged ? 0 : member.owesCents));
  const submitLabel = useSubmitLabel(newMembers.length, owedCents);
  const items = [...invalidRows, ...newMembers, ...members.filter(member => member.memberId)].map(
    (row): RosterItem => ({ ...row, id: String(row.rowNumber) }),
  );

  async function confirmImport() {
    await confirmRoster.run({ members, sendInvites });
    showSuccess(t('imports.roster.imported'));
    navigator.popTo('Tabs', { screen: 'Kitty' });
  }

  const header = (
    <>
      <HeroPanel
        label={t('imports.roster.newMembers')}
        value={String(newMembers.length)}
        detail={
          owedCents > 0
            ? t('imports.roster.broughtForward', { amount: formatMoney(owedCents) })
            : null
        }
      />
      <FileNotes notes={preview.notes} />
      {emailCount > 0 && canSendInvites && (
        <RowGroup>
          <SwitchRow
            title={t('imports.roster.sendInvites', { count: emailCount })}
            detail={t('imports.roster.sendInvitesDetail')}
            checked={sendInvites}
            onChange={setSendInvites}
          />
        </RowGroup>
      )}
      {emailCount > 0 && !canSendInvites && <Hint>{t('errors.rosterSenderUnconfirmed')}</Hint>}
      <RosterNotes {...preview} />
    </>
  );
  return (
    <Screen
      title={t('imports.roster.title')}
      scrolls={false}
      actions={<IconButton icon={FileUp} label={t('imports.anotherFile')} onPress={onRestart} />}
      footer={
        <ImportFooter
          label={submitLabel}
          isDisabled={newMembers.length === 0 && owedCents === 0}
          onSubmit={confirmImport}
        />
      }
    >
      <PagedList
        list={{ data: items, error: null, refetch: onRestart }}
        headingOf={item => t(`imports.roster.groups.${getGroup(item)}`)}
        renderRow={item => <RosterRow item={item} />}
        header={header}
        empty={null}
      />
    </Screen>
  );
}
