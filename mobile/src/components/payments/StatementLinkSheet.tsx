import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateStatementLink,
  useRevokeStatementLink,
  useStatementLink,
} from '../../api/statements';
import { copyText, shareText } from '../../feedback/sharing';
import { useTeam } from '../../stores/team';
import { SubmitButton } from '../form/FormFooter';
import { useWriteForm } from '../form/useWriteForm';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Loaded } from '../ui/Loaded';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

export function StatementLinkSheet({
  memberId,
  onClose,
}: {
  memberId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const team = useTeam();
  const { name } = team.member(memberId);
  const link = useStatementLink(memberId);
  const revokeLink = useRevokeStatementLink();
  const [isRevoking, setIsRevoking] = useState(false);
  const createForm = useWriteForm(useCreateStatementLink(), {
    defaultValues: { memberId },
    onSaved: () => link.refetch(),
  });

  const renderLink = (url: string) => (
    <>
      <QrCode value={url} label={t('pay.statementLink.qrLabel', { name })} />
      <Button
        icon={Share2}
        label={t('pay.statementLink.share')}
        onPress={() => shareText(t('pay.statementLink.message', { name, team: team.name, url }))}
      />
      <Inline wrap>
        <Button
          grow
          look="plain"
          label={t('pay.statementLink.copy')}
          onPress={() => copyText(url)}
        />
        <Button
          grow
          look="plain"
          label={t('pay.statementLink.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      </Inline>
    </>
  );

  return (
    <Sheet title={t('pay.statementLink.title')} onClose={onClose}>
      <Text>{t('pay.statementLink.description', { name })}</Text>
      <Loaded read={link} skeleton={{ cards: [48], rows: 0 }}>
        {({ url }) =>
          url ? (
            renderLink(url)
          ) : (
            <SubmitButton form={createForm} label={t('pay.statementLink.create')} />
          )
        }
      </Loaded>
      {isRevoking && (
        <ConfirmSheet
          look="danger"
          title={t('pay.statementLink.revokeTitle')}
          message={t('pay.statementLink.revokeMessage', { name })}
          confirmLabel={t('pay.statementLink.revoke')}
          successMessage={t('pay.statementLink.revoked')}
          onConfirm={() => revokeLink.run({ memberId })}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Sheet>
  );
}
