import { clamp, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../components/Chip';
import { FormScreen } from '../../components/form/FormScreen';
import { FormStepperField, StepperField } from '../../components/form/StepperField';
import { FormSuggestionField } from '../../components/form/SuggestionField';
import { useZodForm } from '../../components/form/useZodForm';
import { Column } from '../../components/Layout';
import { buildCreate } from '../../domain/edits/mutations';
import { createId } from '../../domain/ids';
import { proposeSeating } from '../../domain/planning/autoSeating';
import {
  countTablesNeeded,
  getCommonCapacity,
  getLabelPrefix,
  getNextTableNumber,
} from '../../domain/planning/seatingPlan';
import { canEdit } from '../../domain/project/permissions';
import {
  MAX_NEW_TABLE_COUNT,
  MAX_TABLE_CAPACITY,
  newTablesSchema,
  type NewTablesValues,
} from '../../domain/project/table';
import { useSeatingPlan } from '../../features/guests/useSeatingPlan';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useSaveEdit } from '../../store/projectHooks';

const COMMON_CAPACITIES = [6, 8, 10, 12];

export const NewTablesScreen = createProjectScreen(NewTables, 'planning', canEdit);

function NewTables({
  navigation,
  route: {
    params: { projectId, ceremonyId },
  },
}: ProjectScreenProps<'NewTables'>): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  const { tables, unseatedParties } = useSeatingPlan(projectId, ceremonyId);
  const [idPrefix] = useState(createId);
  const [waitingParties] = useState(() => proposeSeating(unseatedParties, tables).unseatedParties);
  const suggestTableCount = (seatCount: number): number =>
    clamp(countTablesNeeded(waitingParties, seatCount), 1, MAX_NEW_TABLE_COUNT);
  const firstNumber = getNextTableNumber(tables);
  const initialCapacity = getCommonCapacity(tables);
  const form = useZodForm(newTablesSchema, {
    capacity: initialCapacity,
    tableCount: suggestTableCount(initialCapacity),
    labelPrefix: getLabelPrefix(tables) ?? t('seating.table'),
  });
  const { control } = form;
  const [capacity, tableCount] = useWatch({ control, name: ['capacity', 'tableCount'] });

  // The table count follows the capacity until the user sets another count.
  function changeCapacity(newCapacity: number): void {
    if (tableCount === suggestTableCount(capacity)) {
      form.setValue('tableCount', suggestTableCount(newCapacity));
    }
    form.setValue('capacity', newCapacity);
  }

  async function createTables({ labelPrefix }: NewTablesValues): Promise<void> {
    await saveEdit(
      ...range(tableCount).map(index =>
        buildCreate(
          'tables',
          { ceremonyId, capacity, label: `${labelPrefix} ${firstNumber + index}` },
          `${idPrefix}-${index}`,
        ),
      ),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('seating.addTables')}
      form={form}
      submitLabel={t('seating.createTables', { count: tableCount })}
      onSubmit={createTables}
    >
      <Column gap="xs">
        <StepperField
          label={t('seating.capacity')}
          max={MAX_TABLE_CAPACITY}
          value={capacity}
          onChange={changeCapacity}
        />
        <ChipBar>
          {COMMON_CAPACITIES.map(count => (
            <Chip
              key={count}
              label={t('seating.seatCount', { count })}
              isSelected={count === capacity}
              onPress={() => changeCapacity(count)}
            />
          ))}
        </ChipBar>
      </Column>
      <FormStepperField
        control={control}
        name="tableCount"
        label={t('seating.tableCount')}
        hint={t('seating.totalSeats', { count: capacity * tableCount })}
        max={MAX_NEW_TABLE_COUNT}
      />
      <FormSuggestionField
        control={control}
        name="labelPrefix"
        label={t('seating.labelPrefix')}
        hint={t('seating.labelPrefixHint', { number: firstNumber })}
        suggestions={[t('seating.table'), t('seating.tray')]}
      />
    </FormScreen>
  );
}
