import type { Account } from '@benchpot/domain/contract/account';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePicture, useSetPicture } from '../../api/account';
import { describeFailure, showSuccess } from '../../feedback/toasts';
import { platform } from '../../platform';
import { ErrorText, Hint } from '../ui/Callout';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

export function PictureSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const setPicture = useSetPicture();
  const removePicture = useRemovePicture();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isBusy = setPicture.isPending || removePicture.isPending;

  const handleError = (error: unknown) => setErrorMessage(describeFailure(error));

  function handleSaved() {
    onClose();
    showSuccess(t('common.saved'));
  }

  async function uploadPhoto(source: 'camera' | 'library') {
    setErrorMessage(undefined);
    const photo = await platform().camera.getPhoto(source);
    if (photo === 'cancelled') return;
    if (typeof photo === 'string') return setErrorMessage(t(`account.picture.${photo}`));
    await setPicture.run({ file: photo });
    handleSaved();
  }

  return (
    <Sheet title={t('account.picture.title')} onClose={onClose}>
      <RowGroup>
        <MenuRow
          icon={Camera}
          title={t('account.picture.take')}
          disabled={isBusy}
          onPress={() => void uploadPhoto('camera').catch(handleError)}
        />
        <MenuRow
          icon={Images}
          title={t('account.picture.choose')}
          disabled={isBusy}
          onPress={() => void uploadPhoto('library').catch(handleError)}
        />
        {!!account.avatarUrl && (
          <MenuRow
            icon={Trash}
            colour="red"
            title={t('account.picture.remove')}
            disabled={isBusy}
            onPress={() => void removePicture.run({}).then(handleSaved, handleError)}
          />
        )}
      </RowGroup>
      {setPicture.isPending && <Hint>{t('account.picture.uploading')}</Hint>}
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
