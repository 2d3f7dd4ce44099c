import {
  addCalendarDays,
  type CalendarDate,
  type Group,
  GROUP_COLOR_COUNT,
  groupSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  parseCalendarDate,
  setDayOfMonth,
  type Task,
  taskSchema,
} from '@tickover/domain';
import { v5 as createUuidV5 } from 'uuid';

export interface SampleList {
  tasks: Task[];
  groups: Group[];
}

type SampleTask = [
  description: string,
  dayOffset: number,
  priority: number,
  groupName: string | null,
  fields?: Partial<Task>,
];

const CREATED_AT = '2024-01-01T00:00:00.000Z';
const GROUP_NAMES = ['Home', 'Bills', 'Health', 'Work'];
const STRESS_GROUP_COUNT = 30;

function getSampleTasks(today: CalendarDate): SampleTask[] {
  const rent: Partial<Task> = {
    dueDate: setDayOfMonth(today, 31),
    recurrence: 'monthly',
    recurrenceAnchorDay: 31,
    notes: 'Reference FLAT-2\nAgent: 37 Balmoral Road, Newport',
  };
  const insuranceNotes = 'Policy 48213-B. Compare three quotes first.';
  const dentistNotes =
    'Ask about the night guard.\n\n37 Balmoral Road, Newport\n\nParking at the back.';
  return [
    ['Renew car insurance', -4, 1, 'Bills', { recurrence: 'yearly', notes: insuranceNotes }],
    ['Water the plants', -1, 3, 'Home', { recurrence: 'everyNDays', recurrenceDays: 3 }],
    ['Take vitamin D', 0, 1, 'Health', { recurrence: 'daily' }],
    ['Send the invoice', 0, 2, 'Work', { notes: 'Include the travel receipts.' }],
    ['Put the bins out', 0, 3, 'Home', { recurrence: 'weekly', done: true }],
    ['Dentist check-up', 1, 2, 'Health', { recurrence: 'semiannual', notes: dentistNotes }],
    ['Return library books', 2, 3, null],
    ['Descale the kettle', 2, 4, 'Home', { recurrence: 'quarterly' }],
    ['Pay rent', 0, 1, 'Bills', rent],
    ['Submit the timesheet', 6, 2, 'Work', { recurrence: 'weekly' }],
    ['Change the bed linen', 6, 3, 'Home', { recurrence: 'everyNDays', recurrenceDays: 14 }],
    ['Book a haircut', 6, 4, null],
    ['Order the prescription', 8, 1, 'Health', { recurrence: 'monthly' }],
    ['Pay the credit card', 10, 1, 'Bills', { recurrence: 'monthly' }],
    ['Back up the laptop', 10, 3, 'Work', { recurrence: 'monthly' }],
    ['File the tax return', 15, 1, 'Bills', { recurrence: 'yearly' }],
    ['Read the meters', 15, 3, 'Bills', { recurrence: 'monthly' }],
    ['Test the smoke alarms', 15, 3, 'Home', { recurrence: 'monthly' }],
    ['Buy a birthday card', 15, 4, null],
    ['Claim expenses', 22, 2, 'Work', { recurrence: 'monthly' }],
    ['Clean the oven', 25, 5, 'Home', { recurrence: 'quarterly' }],
    ['Eye test', 29, 3, 'Health', { recurrence: 'yearly' }],
    ['Pay the water bill', 34, 2, 'Bills', { recurrence: 'quarterly' }],
    ['Service the boiler', 38, 2, 'Home', { recurrence: 'yearly' }],
    ['Replace the toothbrush', 41, 5, 'Health', { recurrence: 'quarterly' }],
    ['Write the quarterly review', 48, 2, 'Work', { recurrence: 'quarterly' }],
    ['Turn the mattress', 53, 5, 'Home', { recurrence: 'semiannual' }],
    ['Renew the passport', 62, 2, null],
    ['Clear the gutters', 74, 4, 'Home', { recurrence: 'semiannual' }],
    ['Renew the TV licence', 79, 3, 'Bills', { recurrence: 'yearly' }],
    ['Give blood', 90, 4, 'Health', { recurrence: 'everyNDays', recurrenceDays: 112 }],
  ];
}

/** IDs derive from the names, so seeding an account twice stores each row once. */
function createSampleId(name: string): string {
  return createUuidV5(name, createUuidV5.URL);
}

function createGroup(name: string, index: number): Group {
  const createdAt = new Date(Date.parse(CREATED_AT) + index).toISOString();
  const colorIndex = index % GROUP_COLOR_COUNT;
  const id = createSampleId(name);
  return groupSchema.parse({ id, name, colorIndex, createdAt, updatedAt: createdAt });
}

/** 31 tasks in four groups, with every recurrence and every row colour on `today`. */
export function createSampleList(today: CalendarDate): SampleList {
  const tasks = getSampleTasks(today).map(([description, dayOffset, priority, groupName, fields]) =>
    taskSchema.parse({
      id: createSampleId(description),
      description,
      priority,
      dueDate: addCalendarDays(today, dayOffset),
      groupId: groupName && createSampleId(groupName),
      completedAt: fields?.done ? parseCalendarDate(today).toISOString() : null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...fields,
    }),
  );
  return { tasks, groups: GROUP_NAMES.map(createGroup) };
}

/** The sample list with 30 groups, and with names and first descriptions of the maximum length. */
export function createStressList(today: CalendarDate): SampleList {
  const groups = Array.from({ length: STRESS_GROUP_COUNT }, (_, index) => {
    const name = `${index + 1} Household maintenance and improvements`;
    return createGroup(name.slice(0, MAX_GROUP_NAME_LENGTH), index);
  });
  const longDescriptions = [
    ''.padEnd(MAX_DESCRIPTION_LENGTH, 'Compare the renewal quote with three other insurers. '),
    ''.padEnd(MAX_DESCRIPTION_LENGTH, 'Unbroken'),
  ];
  const tasks = createSampleList(today).tasks.map((task, index) => ({
    ...task,
    description: longDescriptions[index] ?? task.description,
    groupId: groups[index % groups.length].id,
  }));
  return { tasks, groups };
}
