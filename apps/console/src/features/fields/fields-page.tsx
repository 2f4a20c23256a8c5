import { useList, useWorkspace } from '@approval/client/react';
import { Entity, type FieldDefinition, FieldSettings, FieldType } from '@approval/domain';
import type { ReactNode } from 'react';
import { entityNames } from '@/features/records';
import { Action, closeDialogs, DataTable, Field, Form, openDialog, Page, Section } from '@/ui';

function FieldForm({ entity, field }: { entity: Entity; field?: FieldDefinition }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const save = (settings: FieldSettings): Promise<void> =>
    (field
      ? call('fields.update', { id: field.id, ...settings })
      : call('fields.create', { workspaceId, entity, ...settings })
    ).then(closeDialogs);
  return (
    <Form
      schema={FieldSettings}
      values={field ?? { label: '', type: 'text', options: null, required: false }}
      action="Save"
      onSubmit={save}
    >
      {({ type }) => (
        <>
          <Field name="label" label="Label" />
          <Field name="type" label="Type" options={FieldType.options} />
          {type === 'select' && <Field name="options" label="Options, one a line" type="lines" />}
          <Field name="required" label="Required" type="checkbox" />
        </>
      )}
    </Form>
  );
}

export function FieldsPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const all = useList('fields.list', { workspaceId });
  return (
    <Page title="Fields" about="Changing or removing a field never destroys the values stored in it.">
      {Entity.options.map((entity) => {
        const fields = all.data?.filter((field) => field.entity === entity);
        const moveUp = (id: string, place: number): Promise<unknown> =>
          call('fields.reorder', {
            workspaceId,
            entity,
            ids: (fields ?? [])
              .map((field) => field.id)
              .toSpliced(place, 1)
              .toSpliced(place - 1, 0, id),
          });
        return (
          <Section
            key={entity}
            title={entityNames[entity]}
            actions={
              <Action
                variant="light"
                run={() => openDialog('New field', <FieldForm entity={entity} />)}
              >{`Add a ${entity} field`}</Action>
            }
          >
            <DataTable
              result={{ ...all, data: fields }}
              empty="No custom fields."
              columns={{
                Label: ({ label, required }) => `${label}${required ? ' (required)' : ''}`,
                Type: ({ type, options }) => (type === 'select' ? `select: ${options?.join(', ')}` : type),
                Actions: (field, place) => (
                  <>
                    {place > 0 && <Action run={() => moveUp(field.id, place)}>Move up</Action>}
                    <Action run={() => openDialog(field.label, <FieldForm entity={entity} field={field} />)}>
                      Edit
                    </Action>
                    <Action
                      warning="Its values are hidden, and come back if you add a field of the same name."
                      run={() => call('fields.remove', { id: field.id })}
                    >
                      Remove
                    </Action>
                  </>
                ),
              }}
            />
          </Section>
        );
      })}
    </Page>
  );
}
