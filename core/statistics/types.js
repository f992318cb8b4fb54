// The result shapes of this module. A rate is from 0 to 1; null always means insufficient data.

/**
 * @typedef {RangeStatistics & DayCounts & AcuteDayStatistics} Statistics
 */

/**
 * @typedef {object} RangeStatistics
 * @property {string} startDate
 * @property {string} endDate
 * @property {string | null} firstEntryDate - Of the whole log.
 * @property {(MonthStatistics & DayCounts & AcuteDayStatistics)[]} months - Oldest first.
 * @property {DayStatistics[]} days - Every date of the range, future ones included.
 * @property {number} averagedMonthCount - The months with `countsTowardAverages`.
 * @property {number | null} averageAttackDays - Per averaged month.
 * @property {number | null} averageAcuteMedicationDays - Per averaged month.
 * @property {number} attackCount - The attacks that start in the range.
 * @property {number} unendedAttackCount
 * @property {number | null} averagePain - The mean peak of `painRatedAttackCount` attacks.
 * @property {number} painRatedAttackCount
 * @property {number | null} medianDurationMs - Of ended attacks.
 * @property {{ none: number, partial: number, complete: number, unrated: number }} disabilityCounts
 * @property {{ attackId: string, date: string, text: string }[]} helpedNotes - Newest first.
 * @property {MedicationStatistics[]} medications - Most doses first.
 * @property {object[]} currentPreventives - `medication` records that are taken today.
 * @property {object[]} preventiveStarts - `medication` records whose `startDate` is in the range.
 * @property {object[]} stoppedPreventives - `medication` records taken in the range, since stopped.
 * @property {ChipStatistics[]} topSymptoms
 * @property {ChipStatistics[]} topTriggers
 * @property {(ChipStatistics & { medianLeadTimeMs: number | null })[]} topWarningSigns
 * @property {{ symptoms: number, triggers: number, warningSigns: number }} distinctChipCounts
 * @property {EarlySignStatistics[]} earlySigns - One per chip, most logged first.
 * @property {number} periodCount - Of the whole log.
 * @property {CycleAlignment | null} cycleAlignment - Null with fewer than two periods.
 * @property {PressureAlignment | null} pressureAlignment - Null without measurable days.
 */

/**
 * @typedef {object} MonthStatistics
 * @property {string} month
 * @property {number} attackCount
 * @property {boolean} hasEntries - When false, the month reads "no entries" and not zero.
 * @property {boolean} isCurrent
 * @property {boolean} isPartialFirstMonth - The log begins after this month's 7th day.
 * @property {boolean} countsTowardAverages
 * @property {DayStatistics[]} days
 */

/**
 * @typedef {object} DayCounts
 * @property {number} attackDayCount
 * @property {number} attackFreeDayCount
 * @property {number} noEntryDayCount - Excludes future days.
 */

/**
 * @typedef {object} AcuteDayStatistics - Both lists have the most days first.
 * @property {number} acuteMedicationDayCount
 * @property {{ key: string, drugClass: string | null, dayCount: number }[]} acuteDaysByClass
 * @property {{ key: string, name: string, drugClass: string | null, dayCount: number }[]} acuteDaysByMedication
 */

/**
 * @typedef {object} DayStatistics
 * @property {string} date
 * @property {'attack' | 'attack_free' | 'no_entry'} status
 * @property {string[]} attackIds - The attacks that overlap the date, oldest first.
 * @property {number | null} peakPain - The highest peak among those attacks.
 * @property {boolean} isFromUnendedAttack - Only attacks in progress overlap the date.
 * @property {boolean} hasAcuteMedication
 * @property {string[]} acuteMedicationNames
 * @property {boolean} isPeriodDay
 * @property {boolean} isFuture
 * @property {number | null} pascals - The mean of the date's readings.
 * @property {boolean | null} hasPressureDrop - Null when no drop could be measured.
 */

/**
 * @typedef {object} MedicationStatistics
 * @property {string} key - The name key.
 * @property {string} name
 * @property {string[]} strengths
 * @property {string | null} drugClass
 * @property {boolean} isAcute - At least one dose was acute.
 * @property {number} dayCount
 * @property {number} acuteDayCount - Below `dayCount` for a medication used both ways.
 * @property {number} doseCount
 * @property {number} yesCount
 * @property {number} noCount
 * @property {number} ratedCount - `yesCount` plus `noCount`.
 * @property {number | null} helpedRate - Null with fewer than three rated doses.
 */

/**
 * @typedef {object} ChipStatistics
 * @property {string} key - The name key.
 * @property {string} chip - For display: a built-in key, or a custom chip as typed.
 * @property {number} attackCount
 */

/**
 * @typedef {object} EarlySignStatistics
 * @property {string} key
 * @property {string} chip
 * @property {number} loggedCount
 * @property {number} resolvedCount - `loggedCount` without pending signs.
 * @property {number} becameAttackCount
 * @property {number | null} attackRate - `becameAttackCount` ÷ `resolvedCount`.
 * @property {number | null} medianLeadTimeMs
 */

/**
 * @typedef {object} Alignment
 * @property {number} attackCount - The attacks that start on a day with data.
 * @property {number} alignedAttackCount - Those that start in a cycle window or on a drop day.
 * @property {number | null} attackRate
 * @property {number} dayCount - The days with data.
 * @property {number | null} baselineRate - The share of those days in a window or with a drop.
 *
 * @typedef {Alignment & { windowDayCount: number }} CycleAlignment
 * @typedef {Alignment & { dropDayCount: number }} PressureAlignment
 */

/**
 * @typedef {object} PressureDrop
 * @property {object} reading
 * @property {number | null} dropPascals - At least 0; null without a reading to compare with.
 * @property {boolean} hasDrop - `dropPascals` is 500 or more.
 */

/**
 * @typedef {object} MedicationNotice
 * @property {boolean} isActive
 * @property {boolean} isVisible - Active and not hidden by a dismissal.
 * @property {string | null} hiddenUntil - The event time at which the current dismissal expires.
 * @property {{ month: string, acuteMedicationDayCount: number, isCurrent: boolean }[]} months - The
 *   latest three that qualify; when inactive, the current month and the two before it.
 */
