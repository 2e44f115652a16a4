import { useChargeNow } from '../../hooks/energy/useEnergyFlow';
import { useNights } from '../../hooks/energy/useEnergyHistory';
import { chargeLabel, chargeNote } from '../../utils/energy/flowWords';
import { unaidedDrops } from '../../utils/energy/nights';
import { dropWords } from '../../utils/energy/nightWords';
import Figure from './Figure';
import Figures from './Figures';
import { PART_LOOKS } from './looks';
import NightList from './NightList';

/** What the last nights took from the battery, beside what it holds now. */
export default function NightsView() {
  const charge = useChargeNow();
  const reply = useNights();
  const drops = unaidedDrops(reply.data ?? []);
  const isCurrent = charge.presence === 'current';

  return (
    <>
      <Figures>
        <Figure
          look={PART_LOOKS.charge}
          label="Charge now"
          value={chargeLabel(charge.value)}
          note={chargeNote(charge, reply.now)}
          isGreyed={!isCurrent}
        />
        {drops && (
          <Figure
            look={PART_LOOKS.night}
            label="A night took"
            {...dropWords(drops)}
            isGreyed={reply.isOld}
          />
        )}
      </Figures>
      <NightList reply={reply} chargeNow={isCurrent ? charge.value : null} />
    </>
  );
}
