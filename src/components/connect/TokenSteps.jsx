import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP, GUTTER } from '../../config/layout';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';

const STEPS = [
  'Sign in to the VRM portal in a browser.',
  'Go to your Preferences.',
  'Under Integrations, choose Access tokens.',
  'Press Add to start a new token.',
  'Name the token, leave its expiry empty and press Create token.',
  'Copy it at once, since it is shown only once, and paste it here.',
];

export default function TokenSteps({ onOpenPortal }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.header}
      >
        <Glyph name="key-outline" color={colors.primary} />
        <Text
          variant="titleSmall"
          style={[styles.text, { color: colors.primary }]}
        >
          How to create a token
        </Text>
        <Glyph
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={24}
          color={colors.primary}
        />
      </Tappable>
      {isOpen && (
        <View style={styles.steps}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Text variant="titleSmall" style={{ color: colors.secondary }}>
                {index + 1}.
              </Text>
              <Text variant="bodyMedium" style={styles.text}>
                {step}
              </Text>
            </View>
          ))}
          <ActionButton
            mode="outlined"
            icon="open-in-new"
            onPress={onOpenPortal}
          >
            Open the portal
          </ActionButton>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: GUTTER,
    gap: GAP,
  },
  steps: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: GAP },
  step: { flexDirection: 'row', gap: GAP },
  text: { flex: 1 },
});
