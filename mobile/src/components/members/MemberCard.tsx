import type { Membership } from '@benchpot/domain/contract/members';
import { useTeam } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RolePill } from './RolePill';
import { useMembershipCaption } from './useMembershipCaption';

export function MemberCard({ membership }: { membership: Membership }) {
  const member = useTeam().member(membership.id);
  const caption = useMembershipCaption(membership);
  const isCramped = useIsCramped();
  return (
    <Panel raised>
      <Inline gap={14}>
        <Avatar of={member} size={isCramped ? 44 : 64} />
        <Stack gap={6} grow>
          <Text variant={isCramped ? 'heading' : 'title'} role="heading" aria-level={2}>
            {member.label}
          </Text>
          <Inline gap={8} wrap>
            <RolePill member={member} />
            <Text variant="detail">{caption}</Text>
          </Inline>
        </Stack>
      </Inline>
    </Panel>
  );
}
