import { isGreyed } from '../../utils/panelWords';
import PanelChart from '../charts/PanelChart';
import Readout from './Readout';

export default function ChartBody({ panel, look, sizes, inks, selectView }) {
  return (
    <>
      <Readout
        selectView={selectView}
        width={sizes.inner}
        height={sizes.number}
        inks={inks}
      />
      <PanelChart
        panel={panel}
        width={sizes.inner}
        height={sizes.chart}
        isGreyed={isGreyed(look)}
      />
    </>
  );
}
