export const attendanceRoutes = {employee: {}, supervisor: {}, admin: {}};
