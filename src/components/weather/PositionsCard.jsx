import { Divider } from 'react-native-paper';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import GpsSearch from './GpsSearch';
import PlaceRow from './PlaceRow';
import Separation from './Separation';

export default function PositionsCard({
  installation,
  phone,
  speedUnit,
  now,
  onLocate,
}) {
  return (
    <Card title="Positions">
      {installation.fix.position && phone.fix.position && (
        <>
          <Separation
            phone={phone.fix}
            installation={installation.fix}
            speedUnit={speedUnit}
          />
          <Divider />
        </>
      )}
      <PlaceRow place={installation} now={now} />
      {['unscanned', 'noGps', 'unavailable'].includes(
        installation.fix.state,
      ) && <GpsSearch />}
      <Divider />
      <PlaceRow place={phone} now={now} />
      {['notFound', 'old'].includes(phone.fix.state) && (
        <ActionButton mode="contained-tonal" onPress={onLocate}>
          Locate again
        </ActionButton>
      )}
    </Card>
  );
}
