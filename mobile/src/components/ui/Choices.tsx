import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { fill, outline, palette } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function Tick({ checked }: { checked: boolean }) {
  return (
    <View style={[styles.tick, fill(checked ? 'blue' : 'paper')]}>
      {checked && <Icon icon={Check} size={16} colour="paper" />}
    </View>
  );
}

function RadioMark({ checked }: { checked: boolean }) {
  return <View style={[styles.tick, styles.radio]}>{checked && <View style={styles.dot} />}</View>;
}

interface Props extends Omit<ListRowProps, 'onPress' | 'toggles'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A row with a checkbox, or with a radio button when `single` is true. */
export function TickRow({
  checked,
  onChange,
  single,
  leading,
  ...row
}: Props & { single?: boolean }) {
  return (
    <ListRow
      {...row}
      leading={
        <>
          {single ? <RadioMark checked={checked} /> : <Tick checked={checked} />}
          {leading}
        </>
      }
      toggles={{ role: single ? 'radio' : 'checkbox', checked }}
      onPress={() => onChange(!checked)}
    />
  );
}

export function SwitchRow({ checked, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      badge={
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      toggles={{ role: 'switch', checked }}
      onPress={() => onChange(!checked)}
    />
  );
}

const styles = StyleSheet.create({
  tick: { ...outline, width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  radio: { borderRadius: 13 },
  dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: palette.blue },
  track: { ...outline, width: 50, padding: 2, backgroundColor: palette.line },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.green },
  thumb: { ...outline, width: 20, height: 20, backgroundColor: palette.paper },
});
