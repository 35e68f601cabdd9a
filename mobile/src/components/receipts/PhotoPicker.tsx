import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';
import { platform } from '../../platform';
import type { PickedFile } from '../../platform/files';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Callout';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Pill } from '../ui/Pill';
import { Inline, Stack } from '../ui/Stack';

const SOURCES = [
  { source: 'camera', icon: Camera, labelKey: 'costs.photo.take' },
  { source: 'library', icon: ImageIcon, labelKey: 'costs.photo.choose' },
] as const;

/** Camera and library buttons, or a link to Premium for a team that does not have it. */
export function PhotoPicker({ onPicked }: { onPicked: (photo: PickedFile) => void }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isPremium } = useTeam();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();

  async function pickPhoto(source: 'camera' | 'library') {
    setFailure(undefined);
    const result = await platform().camera.getPhoto(source);
    if (typeof result !== 'string') onPicked(result);
    else if (result !== 'cancelled') setFailure(result);
  }

  if (!isPremium) {
    return (
      <RowGroup>
        <MenuRow
          icon={Camera}
          colour="tint"
          title={t('costs.photo.add')}
          badge={<Pill label={t('premium.title')} colour="yellow" />}
          onPress={() => navigator.navigate('Premium', { feature: 'photos' })}
        />
      </RowGroup>
    );
  }
  return (
    <Stack gap={6}>
      <Inline wrap>
        {SOURCES.map(({ source, icon, labelKey }) => (
          <Button
            key={source}
            look="plain"
            compact
            grow
            icon={icon}
            label={t(labelKey)}
            onPress={() => void pickPhoto(source).catch(showFailure)}
          />
        ))}
      </Inline>
      <ErrorText message={failure && t(`costs.photo.${failure}`)} />
    </Stack>
  );
}
