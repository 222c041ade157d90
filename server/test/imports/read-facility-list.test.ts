import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCityName } from '../../src/directory/city-name.js';
import { readFacilityList } from '../../src/imports/facilities/read-facility-list.js';
import { formatTitleCase } from '../../src/imports/facilities/title-case.js';
import { buildExportRow, buildExportRows, formatCsv } from '../factories/facility-exports.js';
import { writeTemporaryFile } from '../support/temporary-file.js';

async function readContent(content: string | Buffer, fileName?: string) {
  return readFacilityList(await writeTemporaryFile(content, fileName));
}

async function readDates(dates: string[]) {
  const rows = dates.map((date, index) => buildExportRow(index, { 'License Expiration Date': date }));
  return (await readContent(formatCsv(rows))).facilities.map(({ listedLicenseExpires }) => listedLicenseExpires);
}

describe('file forms', () => {
  const rows = buildExportRows(2);
  const csv = formatCsv(rows);

  it.each([
    ['semicolons', formatCsv(rows, ';')],
    ['tabs', formatCsv(rows, '\t')],
    ['a byte-order mark and CRLF', `\uFEFF${csv.replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `Facility list, March\n\n${csv.replaceAll('\n', '\n,,\n\n')}`],
    ['upper case', csv.toUpperCase()],
    ['reversed columns', formatCsv(rows.map((row) => Object.fromEntries(Object.entries(row).toReversed())))],
    ['a totals row', `${csv}\nTotal,,,,12`],
  ])('reads the same facilities with %s', async (_form, content) => {
    expect(await readContent(content)).toEqual(await readContent(csv));
  });

  it('reads the same facility from the typed cells of a workbook', async () => {
    const list = await readFacilityList(fileURLToPath(new URL('fixtures/facilities.xlsx', import.meta.url)));

    expect(list).toEqual(await readContent(formatCsv(buildExportRows(1))));
  });

  it.each([
    ['File Number,Facility,Type,City\n1,TAMARIND,ALF,TAMPA', 'lacks the columns "License Number", "License Status"'],
    [formatCsv([buildExportRow(0, { 'Facility Type': 'Adult Day Care Center' })]), '"Adult Day Care Center"'],
    [Buffer.from(formatCsv([buildExportRow(0, { Name: 'CARIÑO' })]), 'latin1'), 'not UTF-8'],
    [`${csv}\n"TRUNCATED`, 'not valid CSV'],
    [csv.slice(0, csv.indexOf('\n')), 'no rows'],
    ['', 'no header'],
  ])('refuses wrong file %# with its cause', async (content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  it('refuses a damaged workbook', async () => {
    await expect(readContent(csv, 'export.xlsx')).rejects.toThrow('not a readable XLSX');
  });
});

describe('rows', () => {
  it.each([
    [{ 'Licensed Beds': 'six' }, 'Licensed Beds "six" is not a whole number up to 9999'],
    [{ 'Street County': 'Atlantis' }, 'Street County "Atlantis" is not a Florida county'],
    [{ 'License Expiration Date': '2/30/2028' }, 'License Expiration Date "2/30/2028" is not a date'],
    [{ 'AHCA Number (File Number)': '99000000' }, 'File number 99000000 repeats row 2'],
    [{ Name: '' }, 'Name is empty'],
  ])('reports and skips a row with %j', async (overrides, message) => {
    const list = await readContent(formatCsv([buildExportRow(0), buildExportRow(1, overrides)]));

    expect(list).toMatchObject({
      facilities: [{ name: 'Tamarind House 0' }],
      problems: [{ location: 'row 3', message }],
    });
  });

  it.each([
    ['', null],
    ['None', []],
    ['Limited Mental Health; ECC', ['ecc', 'lmh']],
  ])('reads the specialty licenses "%s"', async (cell, expectedSpecialties) => {
    const { facilities } = await readContent(formatCsv([buildExportRow(0, { 'Specialty Licenses': cell })]));

    expect(facilities[0]?.listedSpecialties).toEqual(expectedSpecialties);
  });
});

describe('dates', () => {
  it.each(['6/7/2028 12:00:00 AM', '2028-06-07', '2028-06-07T00:00:00Z', 'June 7, 2028', '7-Jun-28', '46911'])(
    'reads %s as June 7',
    async (date) => {
      expect(await readDates([date])).toEqual(['2028-06-07']);
    },
  );

  it.each([
    [['6/7/28', '6/14/28']],
    [['07/06/2028', '14/06/2028']],
    [['7.6.2028', '14.6.2028']],
    [['7/6/2028 12:00:00 AM', '14/6/2028 12:00:00 AM']],
  ])('takes the order of day and month from %j', async (dates) => {
    expect(await readDates(dates)).toEqual(['2028-06-07', '2028-06-14']);
  });

  it.each([
    [['06/07/2028'], '"06/07/2028" (row 2) may have the month or the day first'],
    [['6/14/2028', '14/6/2028'], 'has the month first and "14/6/2028" (row 3) the day'],
    [['2028-07-06', '6/14/2028'], 'may have swapped day and month'],
  ])('refuses the ambiguous dates %j', async (dates, expectedMessage) => {
    await expect(readDates(dates)).rejects.toThrow(expectedMessage);
  });
});

describe('spelling', () => {
  it.each([
    ["MARY'S HOME OF MCINTOSH II, LLC", "Mary's Home of McIntosh II, LLC"],
    ["O'NEILL TLC ALF (THE)", "O'Neill TLC ALF (The)"],
    ['THE INN AT ST. JOSÉ A.L.F.', 'The Inn at St. José A.L.F.'],
    ['120 NW 33RD CT # 2B', '120 NW 33rd Ct # 2B'],
    ['deVille House', 'deVille House'],
  ])('writes %s in title case', (text, expectedText) => {
    expect(formatTitleCase(text)).toBe(expectedText);
  });

  it('changes only the case of a name', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z0-9 '.&(),-]*$/), (name) => {
        expect(formatTitleCase(name).toUpperCase()).toBe(name);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['PORT SAINT LUCIE', 'Port St. Lucie'],
    ['PORT ST LUCIE', 'Port St. Lucie'],
    ['FT LAUDERDALE', 'Fort Lauderdale'],
    ['PALM BCH GDNS', 'Palm Beach Gardens'],
  ])('spells the city %s as %s', (city, expectedCity) => {
    expect(formatCityName(city)).toBe(expectedCity);
  });
});
