import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDashboard } from '../../store/slices/dashboards';
import { GENERAL_NAME, isGeneral } from '../../utils/dashboardEdits';
import SectionNameDialog from '../arrange/SectionNameDialog';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import Choices from '../common/Choices';

// Saving a panel without a section makes General.
const GENERAL_TO_BE = { id: null, name: GENERAL_NAME };

export default function SectionCard({ value, onChange }) {
  const sections = useSelector(state => selectDashboard(state).sections);
  const [isNaming, setIsNaming] = useState(false);
  const offered = sections.some(isGeneral)
    ? sections
    : [...sections, GENERAL_TO_BE];

  function chooseNew(sectionId) {
    setIsNaming(false);
    onChange(sectionId);
  }

  return (
    <Card title="Section">
      <Choices
        label="Section"
        options={offered.map(({ id, name }) => ({
          value: id,
          label: name,
          icon: id === value ? 'check' : null,
        }))}
        value={value}
        onChange={onChange}
      />
      <ActionButton mode="text" icon="plus" onPress={() => setIsNaming(true)}>
        New section
      </ActionButton>
      {isNaming && (
        <SectionNameDialog
          onSaved={chooseNew}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </Card>
  );
}
