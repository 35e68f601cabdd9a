import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { describeFailure } from '../../feedback/toasts';
import { platform } from '../../platform';
import type { PickedFile } from '../../platform/files';
import type { Colour } from '../../theme';
import { Button } from './Button';
import { ErrorText, Hint } from './Callout';
import { Empty } from './Empty';
import type { Glyph } from './Icon';
import { Stack } from './Stack';

interface Props {
  icon: Glyph;
  colour?: Colour;
  title: string;
  message: string;
  /** The accepted formats and the size limit. */
  hint: string;
  /** A rejection is shown above the button. */
  onPick: (file: PickedFile) => Promise<unknown>;
}

/** The first step of an import: explains it and opens the system's file picker. */
export function FilePickerPanel({ hint, onPick, ...introduction }: Props) {
  const { t } = useTranslation();
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickFile() {
    setErrorMessage(undefined);
    try {
      const file = await platform().files.pick();
      if (!file) return;
      setIsUploading(true);
      await onPick(file);
    } catch (error) {
      setErrorMessage(describeFailure(error));
    } finally {
      setIsUploading(false);
    }
  }

  return (
    <Stack>
      <Empty {...introduction} />
      <ErrorText message={errorMessage} />
      <Button
        label={t('common.chooseFile')}
        icon={FileUp}
        busy={isUploading}
        onPress={() => void pickFile()}
      />
      <Hint>{hint}</Hint>
    </Stack>
  );
}
