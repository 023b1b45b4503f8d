import {createListMigration} from './createListMigration';

const addMissingPunchCount = day => ({
  missingPunchCount: Number(day.isMissingClockOut),
  ...day,
});

// Version 1.0.0 did not count who had left again.
const addClockedInCount = counts =>
  counts && {clockedInCount: counts.presentCount, ...counts};

export const STATED_PUNCHES = {
  getHome: (home, {profile}) => ({
    recentRecords: [],
    pendingCorrections: [],
    utcOffsets: [
      {
        startTime: new Date(0).toISOString(),
        offsetMinutes: profile.company.utcOffsetMinutes,
      },
    ],
    ...home,
    today: addMissingPunchCount(home.today),
    team: addClockedInCount(home.team),
  }),
  getAttendanceMonth: (attendance, {profile}) => ({
    scheduleHistory: profile.scheduleHistory,
    pendingCorrections: [],
    ...attendance,
    attendanceDays: attendance.attendanceDays.map(addMissingPunchCount),
  }),
  listTeam: createListMigration(member => ({missingPunchDates: [], ...member})),
};
