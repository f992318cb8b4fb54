// The options and view model of the doctor summary. Every string is plain text, ready to display.

/**
 * @typedef {object} SummaryOptions
 * @property {string} now
 * @property {string} [endMonth] - Defaults to `getDefaultEndMonth`.
 * @property {string | null} [displayName] - Without it the page has no name.
 * @property {boolean} [includeCycle] - Defaults to whether the log has a period.
 * @property {boolean} [includeNotes] - The "what helped" notes. Defaults to true.
 * @property {string} [locale] - The BCP 47 tag for dates. Defaults to `en-GB`.
 * @property {number} [firstWeekday] - 0 is Sunday. Defaults to 1.
 */

/**
 * @typedef {object} SummaryViewModel - In page order.
 * @property {string} startMonth
 * @property {string} endMonth
 * @property {boolean} hasEntries
 * @property {string} title
 * @property {string} displayName - May be empty.
 * @property {string} rangeText
 * @property {Figure[]} figures
 * @property {MonthTable} monthTable
 * @property {CountList} activities
 * @property {{ title: string, text: string } | null} cycle - Null without `includeCycle`.
 * @property {Calendars} calendars
 * @property {MedicationTable} medicationTable
 * @property {PreventiveLine[]} preventives
 * @property {CountList[]} rankings - Symptoms, triggers and warning signs.
 * @property {Notes | null} notes - Null without `includeNotes`.
 * @property {string} definitions
 * @property {string} disclaimer
 */

/**
 * @typedef {object} Figure
 * @property {string} key
 * @property {string} value
 * @property {string} label
 * @property {string} basisText - The months or attacks that `value` covers.
 * @property {string} comparisonText - The value in the previous three months.
 */

/**
 * @typedef {object} BoundedSection
 * @property {string} title
 * @property {string | null} omissionText - Such as "top 5, and 9 more".
 * @property {string | null} emptyText - Set exactly when the section has no rows.
 *
 * @typedef {{ key: string, label: string, shortLabel?: string, note?: string | null }} TableColumn
 * @typedef {{ key: string, label: string, values: string[] }} TableRow - One value per column.
 * @typedef {BoundedSection & { columns: TableColumn[], rows: TableRow[] }} MedicationTable
 * @typedef {{ key: string, label: string, detail: string | null, value: string }} CountRow
 * @typedef {BoundedSection & { key: string, rows: CountRow[] }} CountList
 * @typedef {{ key: string, dateText: string, text: string, lineCount: number }} NoteRow
 * @typedef {BoundedSection & { rows: NoteRow[] }} Notes
 * @typedef {{ key: string, label: string, text: string, lineCount: number }} PreventiveLine
 */

/**
 * @typedef {object} MonthTable
 * @property {string} title
 * @property {TableColumn[]} columns - Three months and the total.
 * @property {(TableRow & { variant: 'primary' | 'nested' | 'plain' })[]} rows - The row that lists
 *   the remaining classes has no values.
 * @property {string[]} remarks
 */

/**
 * @typedef {object} Calendars
 * @property {string[]} weekdayLabels
 * @property {{ month: string, title: string, description: string,
 *   weeks: (CalendarCell | null)[][] }[]} months - `description` is the text equivalent.
 * @property {{ key: string, label: string }[]} legend - `key` is a shade or a cell's boolean field.
 */

/**
 * @typedef {object} CalendarCell
 * @property {string} date
 * @property {number} dayNumber
 * @property {'mild' | 'moderate' | 'severe' | 'unrated' | 'attack_free' | 'no_entry' | 'future'} shade
 * @property {number | null} peakPain
 * @property {boolean} hasAcuteMedication
 * @property {boolean} isPeriodDay
 * @property {boolean} isFromUnendedAttack - Marked with the asterisk that a remark explains.
 */
