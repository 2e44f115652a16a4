import AlertingCard from './AlertingCard';
import AppearanceCard from './AppearanceCard';
import KindPicker from './KindPicker';
import LimitsCard from './LimitsCard';
import SectionCard from './SectionCard';
import StatesCard from './StatesCard';

/** Every field that suits the reading. `form` is from `usePanelForm`. */
export default function PanelFields({ form, anchor }) {
  const { draft, options, change } = form;
  return (
    <>
      <KindPicker
        kinds={options.kinds}
        value={draft.kind}
        onChange={kind => change({ kind })}
      />
      <AppearanceCard form={form} anchor={anchor} />
      {options.hasLimits && <LimitsCard form={form} anchor={anchor} />}
      {options.states.length > 0 && (
        <StatesCard
          states={options.states}
          value={draft.alertStates}
          onChange={alertStates => change({ alertStates })}
        />
      )}
      <AlertingCard form={form} />
      <SectionCard
        value={draft.sectionId}
        onChange={sectionId => change({ sectionId })}
      />
    </>
  );
}
