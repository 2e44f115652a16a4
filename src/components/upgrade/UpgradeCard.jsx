import { useState } from 'react';
import { usePurchase } from '../../hooks/upgrade/usePurchase';
import { FREE_GAUGES_PER_DEVICE } from '../../utils/gaugeLimit';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import PlanHeading from './PlanHeading';
import PurchaseNotice from './PurchaseNotice';
import UpgradeSheet from './UpgradeSheet';

/** The owner's plan, with Upgrade and Restore purchase. */
export default function UpgradeCard() {
  const { isUnlimited, restore, busyWith, outcome } = usePurchase();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      {isUnlimited ? (
        <PlanHeading icon="check-decagram" title="Unlimited gauges">
          Unlocked for every device. Thank you.
        </PlanHeading>
      ) : (
        <>
          <PlanHeading icon="gauge" title="Free plan">
            {FREE_GAUGES_PER_DEVICE} gauges for each device, and any number of
            value panels and charts.
          </PlanHeading>
          <ActionButton onPress={() => setIsSheetOpen(true)}>
            Upgrade
          </ActionButton>
        </>
      )}
      <PurchaseNotice outcome={outcome} isUnlimited={isUnlimited} />
      <ActionButton
        mode="text"
        loading={busyWith !== null}
        disabled={busyWith !== null}
        onPress={restore}
      >
        Restore purchase
      </ActionButton>
      {isSheetOpen && <UpgradeSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
