import { useWindowDimensions } from 'react-native';
import { directionOf, partWords } from '../../utils/energy/flowWords';
import { fitsSideBySide } from '../../utils/energy/wires';
import PartFan from './PartFan';
import PartRail from './PartRail';

/** The sources or the loads with their wires, side by side where their words fit. */
export default function PartGroup({ parts, width, isLoad, isMoving, now }) {
  const { fontScale } = useWindowDimensions();
  if (parts.length === 0) {
    return null;
  }
  const Arrangement = fitsSideBySide(parts.length, width, fontScale)
    ? PartFan
    : PartRail;
  const states = parts.map(({ id, value, presence }) => ({
    id,
    direction: directionOf(value),
    isGreyed: presence !== 'current',
  }));
  const shown = parts.map((part, index) => ({
    id: part.id,
    label: part.label,
    isGreyed: states[index].isGreyed,
    isIdle: states[index].direction === 0,
    ...partWords(part, { isLoad, now }),
  }));

  return (
    <Arrangement
      parts={shown}
      states={states}
      width={width}
      isLoad={isLoad}
      isMoving={isMoving}
    />
  );
}
