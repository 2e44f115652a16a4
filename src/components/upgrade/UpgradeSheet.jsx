import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePurchase } from '../../hooks/upgrade/usePurchase';
import { useUpgradePrice } from '../../hooks/upgrade/useUpgradePrice';
import { FREE_GAUGES_PER_DEVICE } from '../../utils/gaugeLimit';
import ActionButton from '../common/ActionButton';
import BottomSheet from './BottomSheet';
import PlanHeading from './PlanHeading';
import PurchaseNotice from './PurchaseNotice';
import UpgradeOffer from './UpgradeOffer';

/**
 * Sells the upgrade. Render it while it is open. `onClose` gets 'unlocked',
 * 'dismissed' or, when a gauge is waiting, 'free'. It comes only once the sheet
 * has gone, so that no screen is removed from under a native modal.
 */
export default function UpgradeSheet({ hasWaitingGauge, onClose }) {
  const { isUnlimited, buy, restore, busyWith, outcome } = usePurchase();
  const { price, hasFailed, retry } = useUpgradePrice();
  const [choice, setChoice] = useState(null);
  const answer = choice ?? (isUnlimited ? 'unlocked' : null);
  const isBusy = busyWith !== null || answer !== null;
  const dismiss = () => setChoice(answer ?? 'dismissed');

  return (
    <BottomSheet
      isOpen={answer === null}
      onDismiss={dismiss}
      onHidden={() => onClose(answer)}
    >
      <PlanHeading icon="gauge" title="Upgrade to unlimited gauges">
        The free plan has {FREE_GAUGES_PER_DEVICE} gauges for each device. Value
        panels and charts are always free.
      </PlanHeading>
      <UpgradeOffer price={price} hasFailed={hasFailed} onRetry={retry} />
      <PurchaseNotice outcome={outcome} isUnlimited={isUnlimited} />
      <ActionButton
        loading={busyWith === 'buy'}
        disabled={isBusy || !price}
        onPress={buy}
      >
        Buy
      </ActionButton>
      {hasWaitingGauge && (
        <ActionButton
          mode="contained-tonal"
          disabled={isBusy}
          maxFontSizeMultiplier={1.3}
          onPress={() => setChoice('free')}
        >
          Use a free value panel
        </ActionButton>
      )}
      <View style={styles.lesser}>
        <ActionButton
          mode="text"
          loading={busyWith === 'restore'}
          disabled={isBusy}
          onPress={restore}
          style={styles.half}
        >
          Restore
        </ActionButton>
        <ActionButton mode="text" onPress={dismiss} style={styles.half}>
          Not now
        </ActionButton>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  lesser: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1 },
});
