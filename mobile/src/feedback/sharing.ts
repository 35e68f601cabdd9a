import { translator } from '../i18n';
import { platform } from '../platform';
import { showFailure, showSuccess } from './toasts';

const sayCopied = () => showSuccess(translator.t('common.copied'));

export function copyText(text: string) {
  platform().sharing.copy(text).then(sayCopied, showFailure);
}

export function shareText(text: string) {
  platform()
    .sharing.share(text)
    .then(outcome => outcome === 'copied' && sayCopied(), showFailure);
}
