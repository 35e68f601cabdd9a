export const errors = {
  dutyNameTaken: 'There is already a duty with this name.',
  dutyNameArchived: 'An archived duty has this name. Restore that one, or pick another name.',
  tooManyDutyTypes: 'A team can have up to {{max}} duties. Rename one you no longer use.',
  dutyTypeArchived: 'This duty is archived. Restore it first.',
  dutyEventCancelled: '“{{title}}” is cancelled, so it needs no duties.',
  dutyDateMissing: 'Pick an event or a date.',
};

export const notices = {
  dutyAssignedAtEvent: { title: 'Your turn: {{duty}}', body: '{{event}}, on {{date, day}}.' },
  dutyAssignedOnDate: { title: 'Your turn: {{duty}}', body: 'On {{date, day}}.' },
  dutiesAssigned: {
    title: 'Your turns: {{duty}}',
    body: 'You have {{turnCount}} new turns. The first is on {{date, day}}.',
  },
  dutyUnassigned: {
    title: 'You are off duty: {{duty}}',
    body: 'Your turn on {{date, day}} is off.',
  },
};
