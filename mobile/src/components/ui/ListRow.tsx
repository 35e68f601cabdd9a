import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Press } from './Press';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  detail?: string | null;
  /** An avatar, an icon tile or a tick. */
  leading?: ReactNode;
  /** A status pill, or anything else that is not a control. */
  badge?: ReactNode;
  amount?: string;
  /** Controls of their own, beside the part that can be pressed. */
  controls?: ReactNode;
  struck?: boolean;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the whole row that kind of control. */
  toggles?: { role: 'checkbox' | 'radio' | 'switch'; checked: boolean };
}

type RowTextProps = Pick<ListRowProps, 'title' | 'detail' | 'badge' | 'amount' | 'struck'>;

function renderRowText({ title, detail, badge, amount, struck }: RowTextProps, isCramped: boolean) {
  const titleText = (
    <Text variant="strong" struck={struck}>
      {title}
    </Text>
  );
  const detailText = !!detail && <Text variant="detail">{detail}</Text>;
  const amountText = !!amount && (
    <Text variant="strong" align="right" struck={struck} style={styles.amount}>
      {amount}
    </Text>
  );
  // Two lines instead of two columns, so that `detail` can use the width below `amount`.
  if (isCramped && detailText && amountText) {
    return (
      <Stack gap={badge ? 2 : 0} grow>
        <Inline align="flex-start" gap={8}>
          <Stack grow>{titleText}</Stack>
          {amountText}
        </Inline>
        <Inline gap={8}>
          <Stack grow>{detailText}</Stack>
          {badge}
        </Inline>
      </Stack>
    );
  }
  return (
    <>
      <Stack gap={0} grow>
        {titleText}
        {detailText}
      </Stack>
      {(!!badge || amountText) && (
        <View style={isCramped ? styles.stackedEnd : styles.end}>
          {badge}
          {amountText}
        </View>
      )}
    </>
  );
}

export function ListRow({
  leading,
  controls,
  chevron,
  onPress,
  disabled,
  toggles,
  ...text
}: ListRowProps) {
  const isCramped = useIsCramped();
  const content = (
    <>
      {leading}
      {renderRowText(text, isCramped)}
      {chevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <Inline gap={0}>
      {onPress ? (
        <Press
          onPress={onPress}
          disabled={disabled}
          role={toggles?.role ?? 'button'}
          aria-checked={toggles?.checked}
          style={styles.row}
        >
          {content}
        </Press>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {!!controls && (
        <Inline gap={8} style={styles.controls}>
          {controls}
        </Inline>
      )}
    </Inline>
  );
}

/** Rows in one outline, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 12,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  end: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedEnd: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  amount: { minWidth: 46 },
  controls: { paddingRight: 8, paddingVertical: 5 },
  divided: { borderTopWidth: 1, borderTopColor: palette.line },
});
