import { useState } from 'react';
import Choices from '../common/Choices';
import DaysReport from './DaysReport';
import ForecastCard from './ForecastCard';

const SPANS = [7, 30].map(value => ({ value, label: `${value} days` }));

/** Solar yield against use, day by day, and the portal's forecast. */
export default function DaysView() {
  const [count, setCount] = useState(SPANS[0].value);

  return (
    <>
      <Choices
        label="Period"
        options={SPANS}
        value={count}
        onChange={setCount}
      />
      <DaysReport key={count} count={count} />
      <ForecastCard />
    </>
  );
}
