import { parseQuickAdd } from '@tickover/domain';

/** `today` is a Tuesday. */
const OPTIONS = {
  today: '2027-01-12',
  locale: 'en-GB',
  groupNames: ['Bills', 'Home', 'Home office', '2027'],
};

test('reads the date, recurrence, group and priority', () => {
  expect(parseQuickAdd('Pay rent 31 Jan monthly #Bills p1', OPTIONS)).toStrictEqual({
    description: 'Pay rent',
    dueDate: '2027-01-31',
    recurrence: 'monthly',
    groupName: 'Bills',
    priority: 1,
  });
});

describe('dates', () => {
  test.each([
    ['today', '2027-01-12'],
    ['tonight', '2027-01-12'],
    ['this evening', '2027-01-12'],
    ['tomorrow', '2027-01-13'],
    ['TOMORROW', '2027-01-13'],
    ['tomorrow morning', '2027-01-13'],
    ['the day after tomorrow', '2027-01-14'],
    ['Tuesday', '2027-01-12'],
    ['Monday', '2027-01-18'],
    ['fri', '2027-01-15'],
    ['on Friday', '2027-01-15'],
    ['by Friday', '2027-01-15'],
    ['this Friday', '2027-01-15'],
    ['next Friday', '2027-01-22'],
    ['next fri', '2027-01-22'],
    ['Friday next week', '2027-01-22'],
    ['this weekend', '2027-01-16'],
    ['next week', '2027-01-19'],
    ['next month', '2027-02-12'],
    ['in 3 days', '2027-01-15'],
    ['in two weeks', '2027-01-26'],
    ['in a month', '2027-02-12'],
    ['in 3 days’ time', '2027-01-15'],
    ['3 days from now', '2027-01-15'],
    ['12 Jan', '2027-01-12'],
    ['11 Jan', '2028-01-11'],
    ['29 Feb', '2028-02-29'],
    ['Jan 31', '2027-01-31'],
    ['Sun 31 Jan', '2027-01-31'],
    ['5 May', '2027-05-05'],
    ['on the 5th of May', '2027-05-05'],
    ['31 Jan 2025', '2025-01-31'],
    ['March 3rd, 2028', '2028-03-03'],
    ['on the 5th', '2027-02-05'],
    ['by the end of the month', '2027-01-31'],
    ['2027-03-04', '2027-03-04'],
  ])('reads "%s" as %s', (words, dueDate) => {
    expect(parseQuickAdd(`Call Sam ${words}`, OPTIONS)).toStrictEqual({
      description: 'Call Sam',
      dueDate,
    });
  });

  test.each([
    ['3/4', 'en-GB', '2027-04-03'],
    ['3/4', 'en-US', '2027-03-04'],
    ['3/4', 'es-MX', '2027-04-03'],
    ['3/4', 'ja-JP', '2027-03-04'],
    ['03/04/28', 'en-AU', '2028-04-03'],
    ['3/4/2028', 'en-US', '2028-03-04'],
    ['3.4.2028', 'de-DE', '2028-04-03'],
    ['31/1', 'en-US', '2027-01-31'],
  ])('reads %s in the order of %s', (words, locale, dueDate) => {
    expect(parseQuickAdd(`Call Sam ${words}`, { ...OPTIONS, locale }).dueDate).toBe(dueDate);
  });

  test.each([
    ['in 1 month', '2027-01-31', '2027-02-28'],
    ['next month', '2027-01-31', '2027-02-28'],
    ['in a year', '2028-02-29', '2029-02-28'],
    ['tomorrow', '2022-09-24', '2022-09-25'],
    ['in 2 days', '2027-11-06', '2027-11-08'],
    ['2 Jan', '2027-12-31', '2028-01-02'],
    ['1 Mar', '2028-02-29', '2028-03-01'],
  ])('reads "%s" on %s as %s', (words, today, dueDate) => {
    expect(parseQuickAdd(`Call Sam ${words}`, { ...OPTIONS, today }).dueDate).toBe(dueDate);
  });
});

describe('recurrences', () => {
  const buildEveryNDays = (recurrenceDays: number): object => ({
    recurrence: 'everyNDays',
    recurrenceDays,
  });
  const buildWeekly = (recurrenceWeekdays: number[], dueDate: string): object => ({
    recurrence: 'weekly',
    recurrenceWeekdays,
    dueDate,
  });

  test.each([
    ['daily', { recurrence: 'daily' }],
    ['every day', { recurrence: 'daily' }],
    ['once a week', { recurrence: 'weekly' }],
    ['every month', { recurrence: 'monthly' }],
    ['quarterly', { recurrence: 'quarterly' }],
    ['every 3 months', { recurrence: 'quarterly' }],
    ['every six months', { recurrence: 'semiannual' }],
    ['semi-annually', { recurrence: 'semiannual' }],
    ['annually', { recurrence: 'yearly' }],
    ['every 10 days', buildEveryNDays(10)],
    ['every other day', buildEveryNDays(2)],
    ['every 2 weeks', buildEveryNDays(14)],
    ['every other week', buildEveryNDays(14)],
    ['fortnightly', buildEveryNDays(14)],
    ['every other Friday', { ...buildEveryNDays(14), dueDate: '2027-01-15' }],
    ['every 2 weeks on Friday', { ...buildEveryNDays(14), dueDate: '2027-01-15' }],
    ['every Monday', buildWeekly([1], '2027-01-18')],
    ['every Tuesday', buildWeekly([2], '2027-01-12')],
    ['on Mondays', buildWeekly([1], '2027-01-18')],
    ['every Mon and Thu', buildWeekly([1, 4], '2027-01-14')],
    ['every mon, wed, fri', buildWeekly([1, 3, 5], '2027-01-13')],
    ['every weekday', buildWeekly([1, 2, 3, 4, 5], '2027-01-12')],
    ['every weekend', buildWeekly([0, 6], '2027-01-16')],
    ['every Monday from 1 Feb', buildWeekly([1], '2027-02-01')],
    ['1 Feb every Monday', buildWeekly([1], '2027-02-01')],
    ['on the 1st of every month', { recurrence: 'monthly', dueDate: '2027-02-01' }],
    ['every 31st', { recurrence: 'monthly', dueDate: '2027-01-31', recurrenceAnchorDay: 31 }],
    ['daily until 30 Jun', { recurrence: 'daily', recurrenceEndDate: '2027-06-30' }],
  ])('reads "%s"', (words, fields) => {
    expect(parseQuickAdd(`Water plants ${words}`, OPTIONS)).toStrictEqual({
      description: 'Water plants',
      ...fields,
    });
  });

  test('starts a weekday rule on or after startDate', () => {
    const options = { ...OPTIONS, startDate: '2027-03-02' };

    expect(parseQuickAdd('Swim every Monday', options).dueDate).toBe('2027-03-08');
  });
});

describe('groups', () => {
  test.each([
    ['#bills', 'Bills'],
    ['#Home', 'Home'],
    ['#home office', 'Home office'],
    ['#2027', '2027'],
    ['#Garden', 'Garden'],
    ['#Café', 'Café'],
    ['#"Summer trip"', 'Summer trip'],
  ])('reads %s as the group %s', (words, groupName) => {
    expect(parseQuickAdd(`Buy lamp ${words}`, OPTIONS)).toStrictEqual({
      description: 'Buy lamp',
      groupName,
    });
  });
});

describe('the description', () => {
  test.each([
    ['Tomorrow call Sam', 'call Sam'],
    ['Monday: call the bank', 'call the bank'],
    ['Call Sam on Friday about the lease', 'Call Sam about the lease'],
    ['Dentist Friday at 3pm', 'Dentist at 3pm'],
    ['Pay rent, tomorrow, p1', 'Pay rent'],
    ['p2 #Home Fix the tap', 'Fix the tap'],
    ['Turn the heating on tomorrow', 'Turn the heating on'],
    ['Book a table for 2 tomorrow', 'Book a table for 2'],
    ['Send the weekly report every Friday', 'Send the weekly report'],
    ['Call May 5 May', 'Call May'],
    ['Order 1/2 inch pipe 3/4', 'Order 1/2 inch pipe'],
    ['Swap today with Sam tomorrow', 'Swap today with Sam'],
  ])('of "%s" is "%s"', (text, description) => {
    expect(parseQuickAdd(text, OPTIONS).description).toBe(description);
  });

  test.each([
    'Call May about the lease',
    'Read the weekly report',
    'Buy sun cream',
    'Put on sun cream',
    'Get some sun',
    'Order 1/2 inch pipe',
    'Mix 1/2 with water',
    'Read chapter 1/2',
    'Keep the line open 24/7',
    'Fix issue #42',
    'Use colour #ff0000',
    'Learn C#',
    'Book a table for 2',
    'Sat nav update',
    'Study for the SAT',
    'March for science',
    'Email April',
    'Give Jan 20 pounds',
    'Top 10 may change',
    'Weekly review',
    'Cancel daily newspaper',
    'Buy Guardian Weekly',
    'Cook Sunday roast',
    'Shop on Black Friday',
    'Prepare tomorrow’s slides',
    'Type up notes from Monday',
    'Move Friday meeting to Monday',
    'Keep the receipt until Friday',
    'Meet on the 3rd floor',
    'Rent a car for 3 days',
    'Buy 2 weeks of food',
    'Do it now',
    'Call at 5pm',
    'Fix P1 bugs',
    'Read p2 of the contract',
    'Find my P45',
    'Upgrade to 1.2.10',
    'Open https://example.com/today#top',
    'Service boiler every 2 months',
    'Service boiler every 400 days',
    'Club night every 2nd Tuesday',
    'Pay rent 31 Feb',
    'Pay rent 31 Feb 2027',
    'Pay rent 1/1/3000',
    `Buy lamp #${'x'.repeat(41)}`,
    'Tomorrow',
    'every Monday #Home p1',
  ])('"%s" is left unchanged', (text) => {
    expect(parseQuickAdd(text, OPTIONS)).toStrictEqual({ description: text });
  });
});
