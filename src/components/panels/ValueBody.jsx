import Readout from './Readout';

export default function ValueBody({ sizes, inks, selectView }) {
  return (
    <Readout
      selectView={selectView}
      width={sizes.inner}
      height={sizes.largeNumber}
      inks={inks}
    />
  );
}
