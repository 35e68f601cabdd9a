import type { RankedMember } from '@benchpot/domain/contract/fines';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useMoney } from '../../../i18n/formats';
import { useTeam } from '../../../stores/team';
import { palette, sizes } from '../../../theme';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function getStepAppearance(rank: number | undefined) {
  if (rank === 1) return { height: 100, color: palette.yellow };
  if (rank === 2) return { height: 78, color: palette.purple };
  if (rank === 3) return { height: 64, color: palette.orange };
  return { height: 28, color: palette.tint };
}

function StepShape({ rank }: { rank?: number }) {
  const { height, color } = getStepAppearance(rank);
  return (
    <Svg width="100%" height={height}>
      {/* The viewport clips the outer half of the stroke. */}
      <Rect
        width="100%"
        height={height}
        fill={color}
        stroke={palette.ink}
        strokeWidth={2 * sizes.outline}
      />
    </Svg>
  );
}

function OccupiedStep({ entry: { memberId, rank, totalCents } }: { entry: RankedMember }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const member = useTeam().member(memberId);
  const amount = formatMoney(totalCents);
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('fines.statistics.podiumStep', { rank, name: member.label, amount })}
      gap={6}
    >
      <Stack align="center" gap={3}>
        {rank === 1 && <Icon icon={Crown} size={24} />}
        <Avatar of={member} size={48} />
        <Text variant="small" align="center" numberOfLines={2} style={styles.name}>
          {member.shortName}
        </Text>
      </Stack>
      <View>
        <StepShape rank={rank} />
        <Stack align="center" justify="center" gap={0} style={StyleSheet.absoluteFill}>
          <Text variant="figure">{rank}</Text>
          <Text variant="small" maxFontSizeMultiplier={1.2}>
            {amount}
          </Text>
        </Stack>
      </View>
    </Stack>
  );
}

/** The first three entries of `ranking`. Members who share a rank get steps of the same height. */
export function Podium({ ranking: [first, second, third] }: { ranking: RankedMember[] }) {
  return (
    <Inline align="flex-end" gap={0}>
      {[second, first, third].map((entry, index) => (
        <Stack key={index} grow style={index > 0 && styles.sharedOutline}>
          {entry ? <OccupiedStep entry={entry} /> : <StepShape />}
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  sharedOutline: { marginLeft: -sizes.outline },
  name: { alignSelf: 'stretch', paddingHorizontal: 6 },
});
