import type { InvitePreview } from '@benchpot/domain/contract/invites';
import { getJoinPath } from '@benchpot/domain/rules/invites';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { useInvitePreview, useJoinTeam } from '../../api/invites';
import { InvitedTeam } from '../../components/invites/InvitedTeam';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';
import { useNavigator, useParams } from '../../navigation/hooks';
import { setDestination } from '../../stores/destination';
import { useSession } from '../../stores/session';

function VisitorActions({ token }: { token: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  useEffect(() => setDestination(getJoinPath(token)), [token]);

  return (
    <>
      <Button label={t('invites.signUpToJoin')} onPress={() => navigator.navigate('SignUp')} />
      <Button
        look="plain"
        label={t('invites.signInToJoin')}
        onPress={() => navigator.navigate('SignIn')}
      />
    </>
  );
}

function UserAction({ token, preview }: { token: string; preview: InvitePreview }) {
  const { t } = useTranslation();
  const join = useJoinTeam();
  const { team, isMember } = preview;
  const openTeam = () => openPath(`/teams/${team.id}`);

  function joinTeam() {
    join.send({ token }, () => {
      showSuccess(t('invites.joined', { team: team.name }));
      openTeam();
    });
  }

  return isMember ? (
    <Button label={t('invites.openTeam', { team: team.name })} onPress={openTeam} />
  ) : (
    <Button label={t('invites.join')} busy={join.isPending} onPress={joinTeam} />
  );
}

export default function JoinScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'Join'>();
  const isSignedIn = useSession(state => !!state.session);
  const preview = useInvitePreview(token, isSignedIn);

  if (isRefusal(preview.error, 'inviteInvalid') || isRefusal(preview.error, 'invalidInput')) {
    return (
      <Screen title={t('invites.joinTitle')}>
        <Empty
          icon={Unlink}
          colour="red"
          title={t('errors.inviteInvalid')}
          message={t('invites.invalidMessage')}
          action={{ label: t('common.goHome'), onPress: () => openPath('/') }}
        />
      </Screen>
    );
  }

  const renderFooter = (data: InvitePreview) =>
    isSignedIn ? <UserAction token={token} preview={data} /> : <VisitorActions token={token} />;
  return (
    <Screen title={t('invites.joinTitle')} footer={preview.data && renderFooter(preview.data)}>
      <Loaded read={preview} skeleton={{ cards: [220], rows: 3 }}>
        {data => <InvitedTeam preview={data} />}
      </Loaded>
    </Screen>
  );
}
