import { useSetting } from '../../hooks/useSetting';
import Card from '../common/Card';
import LabelledChoices from '../common/LabelledChoices';
import MutedText from '../common/MutedText';

const QUANTITIES = [
  { quantity: 'temperature', label: 'Temperature', offered: ['°C', '°F'] },
  { quantity: 'volume', label: 'Volume', offered: ['L', 'US gal', 'imp gal'] },
  { quantity: 'speed', label: 'Speed', offered: ['km/h', 'mph', 'kn'] },
];

export default function UnitsCard() {
  const [units, setUnits] = useSetting('units');

  return (
    <Card title="Default units">
      {QUANTITIES.map(({ quantity, label, offered }) => (
        <LabelledChoices
          key={quantity}
          label={label}
          options={offered.map(unit => ({ value: unit, label: unit }))}
          value={units[quantity]}
          onChange={unit => setUnits({ ...units, [quantity]: unit })}
        />
      ))}
      <MutedText>Panels that you already have keep their own unit.</MutedText>
    </Card>
  );
}
