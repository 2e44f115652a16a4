import { View } from 'react-native';
import { MAX_DECIMALS } from '../../utils/panelSchema';
import Card from '../common/Card';
import FieldGroup from '../common/FieldGroup';
import FormField from '../common/FormField';
import LabelledChoices from '../common/LabelledChoices';
import ColourPicker from './ColourPicker';

const DECIMALS = Array.from({ length: MAX_DECIMALS + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

export default function AppearanceCard({ form, anchor }) {
  const { control, draft, options, change, changeUnit } = form;
  return (
    <Card title="Appearance">
      <View ref={anchor('label')} collapsable={false}>
        <FormField
          control={control}
          name="label"
          label="Label"
          enterKeyHint="done"
        />
      </View>
      {options.units.length > 0 && (
        <LabelledChoices
          label="Unit"
          options={options.units.map(unit => ({ value: unit, label: unit }))}
          value={draft.unit}
          onChange={changeUnit}
        />
      )}
      {options.hasFreeUnit && (
        <View ref={anchor('unit')} collapsable={false}>
          <FormField
            control={control}
            name="unit"
            label="Unit"
            help="Only a label: the number stays the same"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </View>
      )}
      {options.hasDecimals && (
        <LabelledChoices
          label="Decimals"
          options={DECIMALS}
          value={draft.decimals}
          onChange={decimals => change({ decimals })}
        />
      )}
      <FieldGroup caption="Colour">
        <ColourPicker
          value={draft.colour}
          onChange={colour => change({ colour })}
        />
      </FieldGroup>
    </Card>
  );
}
