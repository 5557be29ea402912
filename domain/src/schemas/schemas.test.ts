import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty } from '../../test/arbitraries';
import * as domain from '../index';

const ID = '0a1b2c3d-0000-4000-8000-000000000001';
const INSPECTION = {
  id: ID,
  scaffoldId: ID,
  result: 'safe',
  checklist: {},
  inspectedAt: '2027-01-04T10:00:00+01:00',
};
const REPLACEMENT = { scaffoldId: ID, currentTagId: ID, newTagCode: '7KQ2M9XD4T' };

describe('input normalisation', () => {
  it.each([
    ['emailSchema', ' Name@Example.COM ', 'name@example.com'],
    ['tagCodeSchema', ' 7kq2m-9xd4t ', '7KQ2M9XD4T'],
    ['idSchema', ID.toUpperCase(), ID],
    ['newPasswordSchema', ' cafe\u0301 au lait ', ' café au lait '],
    ['timeZoneSchema', ' Europe/London ', 'Europe/London'],
    ['updateProjectRequestSchema', { client: '  ' }, { client: null }],
    [
      'createScaffoldRequestSchema',
      { projectId: ID, ref: ' S-01\n', tagCode: ' ' },
      { projectId: ID, ref: 'S-01', tagCode: null },
    ],
    ['scaffoldListQuerySchema', { dismantled: 'false' }, { dismantled: false, limit: 50 }],
  ])('%s normalises %j', (schemaName, input, expectedOutput) => {
    expect(domain[schemaName].parse(input)).toEqual(expectedOutput);
  });

  it('yields only text that PostgreSQL can store, and that parses to itself', () => {
    const schema = domain.createTextSchema(100);
    const unit = fc.constantFrom('a', ' ', '\0', '\u0301', '\uD83D', '\uDEA7', '🚧');
    assertProperty(fc.string({ unit }), (input) => {
      const { success, data = '' } = schema.safeParse(input);
      expect(success).toBe(!input.includes('\0'));
      expect(data.isWellFormed()).toBe(true);
      expect(schema.parse(data)).toBe(data);
    });
  });

  it('counts an omitted checklist item as unticked', () => {
    expect(domain.inspectionRequestSchema.parse(INSPECTION)).toMatchObject({
      checklist: domain.createChecklist(false),
      comments: '',
      photoIds: [],
    });
  });
});

describe('invalid input', () => {
  it.each([
    ['emailSchema', 'Enter an email address like name@company.com', 'name@example'],
    ['newPasswordSchema', 'Use at least 8 characters', 'x'.repeat(7)],
    ['newPasswordSchema', 'Use 128 characters or fewer', 'x'.repeat(129)],
    ['tagCodeSchema', 'Enter the 10 letters and numbers printed on the tag', '7KQ2M'],
    ['timeZoneSchema', 'Choose a time zone, such as Europe/London', 'London'],
    ['intervalDaysSchema', 'Enter a number of days from 1 to 30', 31],
    ['intervalDaysSchema', 'Enter a number of days from 1 to 30', NaN],
    ['createProjectRequestSchema', 'Enter a project name', { name: ' ' }],
    ['createProjectRequestSchema', 'Use 120 characters or fewer', { name: 'x'.repeat(121) }],
    [
      'replaceTagRequestSchema',
      'Choose why the tag is being replaced',
      { ...REPLACEMENT, reason: 'new' },
    ],
    [
      'inspectionRequestSchema',
      'Choose Safe, Unsafe or Incomplete',
      { ...INSPECTION, result: null },
    ],
    [
      'inspectionRequestSchema',
      'Use 4,000 characters or fewer',
      { ...INSPECTION, comments: 'x'.repeat(4001) },
    ],
    [
      'inspectionRequestSchema',
      'Add each photo only once',
      { ...INSPECTION, photoIds: [ID, ID.toUpperCase()] },
    ],
    [
      'inspectionRequestSchema',
      'Add 10 photos at most',
      { ...INSPECTION, photoIds: Array(11).fill(ID) },
    ],
    ['requestTimestampSchema', 'Enter a year from 1900 to 9998', '0001-01-01T00:00:00Z'],
    ['dateRangeSchema', 'Choose a date with a year from 2000 to 2999', { from: '2027-02-30' }],
    [
      'dateRangeSchema',
      'Choose an end date on or after the start date',
      { from: '2027-06-11', to: '2027-06-10' },
    ],
  ])('%s reports "%s" (%#)', (schemaName, expectedMessage, input) => {
    expect(domain[schemaName].safeParse(input).error.issues[0].message).toBe(expectedMessage);
  });

  it.each(Object.keys(domain).filter((name) => name.endsWith('RequestSchema')))(
    'never makes %s throw',
    (schemaName) => {
      const schema = domain[schemaName];
      const inputArbitrary = fc.dictionary(
        fc.constantFrom(...Object.keys(schema.shape)),
        fc.jsonValue({ maxDepth: 1 }),
      );
      assertProperty(inputArbitrary, (input) => {
        expect(() => schema.safeParse(input)).not.toThrow();
      });
    },
  );
});
