import { showFailure } from '../feedback/toasts';
import { openPath } from '../navigation/container';
import { platform } from '../platform';
import { restoreLanguage } from '../stores/language';
import { useSession } from '../stores/session';

/** Call at startup, outside React: a background message or press runs with no component mounted. */
export function listenForPushes() {
  const { push, notifications } = platform();
  if (!push) return;
  notifications.onPress(openPath).catch(showFailure);

  push.onMessage(async message => {
    // `session` is undefined in a background launch, which restores neither it nor the language.
    const { session } = useSession.getState();
    if (session === undefined) await restoreLanguage().catch(showFailure);
    if (session !== null) await notifications.show(message).catch(showFailure);
  });

  useSession.subscribe(({ session }, previous) => {
    if (session || !previous.session) return;
    Promise.all([push.unregister(), notifications.clear()]).catch(showFailure);
  });
}
