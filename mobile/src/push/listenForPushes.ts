import { showFailure } from '../feedback/toasts';
import { openPath } from '../navigation/container';
import { platform } from '../platform';
import { useSession } from '../stores/session';

/** Call at startup, outside React: a background message or press runs with no component mounted. */
export function listenForPushes() {
  const { push, notifications } = platform();
  if (!push) return;
  notifications.onPress(openPath).catch(showFailure);

  push.onMessage(async message => {
    // `session` is undefined in a background launch, which does not read the secure store.
    const isSignedOut = useSession.getState().session === null;
    if (!isSignedOut) await notifications.show(message).catch(showFailure);
  });

  useSession.subscribe(({ session }, previous) => {
    if (session || !previous.session) return;
    Promise.all([push.unregister(), notifications.clear()]).catch(showFailure);
  });
}
