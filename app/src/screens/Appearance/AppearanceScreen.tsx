import type { ReactNode } from 'react';
import { RadioGroup } from '../../components/form/RadioGroup';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { selectAppearance, setAppearance, useAppDispatch, useAppSelector } from '../../store';
import { APPEARANCE_OPTIONS } from './appearanceOptions';

export default function AppearanceScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  return (
    <Screen title="Appearance" caption="This device only" breadcrumbs={SETTINGS_BREADCRUMBS}>
      <Card title="Theme" icon="contrast">
        <RadioGroup
          label="Theme"
          isLabelHidden
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
      </Card>
    </Screen>
  );
}
