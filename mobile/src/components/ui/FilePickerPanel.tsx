import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../feedback/useAsyncAction';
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
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    const file = await platform().files.pick();
    if (file) await onPick(file);
  });
  return (
    <Stack>
      <Empty {...introduction} />
      <ErrorText message={errorMessage} />
      <Button label={t('common.chooseFile')} icon={FileUp} busy={isPending} onPress={runAction} />
      <Hint>{hint}</Hint>
    </Stack>
  );
}
