import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { formatAge } from '../../utils/formatTime';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

export default function InstallationRow({
  installation,
  isActive,
  now,
  onPress,
}) {
  const { colors } = useTheme();
  const { name, lastSeen } = installation;

  return (
    <Tappable aria-selected={isActive} onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <Glyph name="home-battery-outline" size={28} color={colors.secondary} />
        <View style={styles.words}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {lastSeen
              ? `Last seen ${formatAge(lastSeen, now)}`
              : 'Not seen yet'}
          </Text>
        </View>
        <Glyph
          name={isActive ? 'check-circle' : 'chevron-right'}
          size={24}
          color={colors.primary}
        />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: GAP },
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
