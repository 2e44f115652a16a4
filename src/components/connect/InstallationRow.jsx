import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { formatAge } from '../../utils/formatTime';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import MutedText from '../common/MutedText';
import Tappable from '../common/Tappable';

export default function InstallationRow({
  installation,
  isActive,
  now,
  onPress,
}) {
  const { colors } = useTheme();
  const { name, lastSeen } = installation;
  const seen = lastSeen
    ? `Last seen ${formatAge(lastSeen, now)}`
    : 'Not seen yet';

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <IconTile name="home-battery-outline" />
        <View style={styles.words}>
          <Text variant="titleMedium">{name}</Text>
          <MutedText>{isActive ? `In use · ${seen}` : seen}</MutedText>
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
