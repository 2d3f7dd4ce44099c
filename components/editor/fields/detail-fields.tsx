import type { Task } from '@tickover/domain';
import { Fragment, type ReactNode } from 'react';

import { Divider } from '@/components/ui/divider';

import type { TaskForm } from '../form/use-task-form';
import { DueDateField } from './due-date-field';
import { GroupField } from './group-field';
import { NotesField } from './notes-field';
import { PriorityField } from './priority-field';
import { RecurrenceField } from './recurrence-field';

interface DetailFieldsProps {
  form: TaskForm;
  /** Absent for a new task. */
  task?: Task;
  onSkip?: () => void;
}

/** Every field except the description. */
export function DetailFields({ form, task, onSkip }: DetailFieldsProps): ReactNode {
  const { control, fields, setFields } = form;
  return (
    <>
      <DueDateField dueDate={fields.dueDate} onChange={setFields} />
      <Divider />
      <PriorityField priority={fields.priority} onChange={setFields} />
      <Divider />
      {/* These fields have view state that belongs to one task. */}
      <Fragment key={task?.id}>
        <RecurrenceField
          control={control}
          fields={fields}
          task={task}
          onChange={setFields}
          onSkip={onSkip}
        />
        <Divider />
        <GroupField groupId={fields.groupId} groupName={fields.groupName} onChange={setFields} />
      </Fragment>
      <Divider />
      <NotesField control={control} onChange={setFields} />
    </>
  );
}
