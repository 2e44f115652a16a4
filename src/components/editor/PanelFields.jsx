import AlertingCard from './AlertingCard';
import AppearanceCard from './AppearanceCard';
import LimitsCard from './LimitsCard';
import SectionCard from './SectionCard';
import StatesCard from './StatesCard';

/** The fields under the preview that suit the reading. `form` is from `usePanelForm`. */
export default function PanelFields({ form, anchor }) {
  const { draft, options, change } = form;
  return (
    <>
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
