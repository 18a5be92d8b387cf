import { FlowInput, type Flow, type FlowKind, type FlowStep } from '@reply-agent/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StepCard, type TypedStep } from '@/components/automations/StepCard';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, Labelled } from '@/components/ui/Field';
import { ToggleRow } from '@/components/ui/Toggle';
import { useAccountInput } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';
import { newKey } from '@/utils/keys';

const VALUE_KEYS = { message: 'text', wait: 'waitMin', tag: 'tag' } as const;

function toTyped(step: FlowStep): TypedStep {
  return {
    id: step.id,
    kind: step.kind,
    value:
      step.kind === 'message' ? step.text : step.kind === 'wait' ? String(step.waitMin) : step.tag,
  };
}

function fromTyped({ id, kind, value }: TypedStep): object {
  return { id, kind, [VALUE_KEYS[kind]]: kind === 'wait' ? Number(value) : value };
}

/** How many places a drag of this distance passes: a step is passed at its middle. */
function placesPassed(heights: number[], index: number, distance: number): number {
  const neighbours = distance > 0 ? heights.slice(index + 1) : heights.slice(0, index).reverse();
  let left = Math.abs(distance);
  let passed = 0;
  for (const height of neighbours) {
    if (left < height / 2) break;
    left -= height;
    passed += 1;
  }
  return Math.sign(distance) * passed;
}

interface FlowEditorProps {
  flow: Flow | null;
  kind: FlowKind;
}

export function FlowEditor({ flow, kind }: FlowEditorProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const form = useForm(
    FlowInput,
    {
      kind,
      name: flow?.name ?? '',
      active: flow?.active ?? true,
      steps: flow?.steps.map(toTyped) ?? [],
    },
    (values) => ({ ...values, steps: values.steps.map(fromTyped) }),
  );
  const { steps, active } = form.values;
  const heights = useRef(new Map<string, number>());
  function move(step: TypedStep, by: number): void {
    const others = steps.filter((each) => each !== step);
    others.splice(steps.indexOf(step) + by, 0, step);
    form.set({ steps: others });
  }
  const addButton = (stepKind: FlowStep['kind'], label: string): ReactElement => (
    <Button
      look="outlined"
      isSmall
      isLocal
      className="grow"
      icon="add"
      label={label}
      onPress={() =>
        form.set({
          steps: [
            ...steps,
            { id: newKey(), kind: stepKind, value: stepKind === 'wait' ? '60' : '' },
          ],
        })
      }
    />
  );
  const saved = flow && { params: { id: flow.id } };
  return (
    <EditorScreen
      title={kind === 'flow' ? t('common.flow') : t('common.sequence')}
      form={form}
      onDelete={saved ? () => call('deleteFlow', saved) : undefined}
      onSave={(body) =>
        saved ? call('updateFlow', { ...saved, body }) : call('createFlow', { ...account, body })
      }
    >
      <Card>
        <Field label={t('common.name')} {...form.field('name')} />
        <ToggleRow
          label={t('automations.active')}
          isOn={active}
          onChange={(isOn) => form.set({ active: isOn })}
        />
      </Card>
      {steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          position={index + 1}
          isLast={index === steps.length - 1}
          error={form.errors[`steps.${index}.${VALUE_KEYS[step.kind]}`]}
          onChange={(value) =>
            form.set({ steps: steps.map((each) => (each === step ? { ...step, value } : each)) })
          }
          onMove={(by) => move(step, by)}
          onHeight={(height) => heights.current.set(step.id, height)}
          onDrop={(distance) =>
            move(
              step,
              placesPassed(
                steps.map(({ id }) => heights.current.get(id) ?? 0),
                index,
                distance,
              ),
            )
          }
          onRemove={() => form.set({ steps: steps.filter((each) => each !== step) })}
        />
      ))}
      <Labelled
        label={t('automations.addAStep')}
        error={form.errors.steps}
        hint={t('automations.someoneWhoHasOnly')}
      >
        <View className="flex-row flex-wrap gap-2">
          {addButton('message', t('common.message'))}
          {addButton('wait', t('automations.wait'))}
          {kind === 'flow' && addButton('tag', t('automations.tag'))}
        </View>
      </Labelled>
    </EditorScreen>
  );
}
