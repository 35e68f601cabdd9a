import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { outline, palette } from '../../theme';

export function QrCode({
  value,
  label,
  size = 160,
}: {
  value: string;
  label: string;
  size?: number;
}) {
  return (
    <View role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} ecl="M" color={palette.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { ...outline, padding: 12, alignSelf: 'center', backgroundColor: palette.paper },
});
